/** Quantities by SKU, for a roof of ordinary size. */
export const MATERIALS_BY_ROOF_TYPE = {
  shingle: {
    "SH-1010": 60,
    "SH-1310": 3,
    "SH-1410": 4,
    "UL-2010": 3,
    "UL-2030": 2,
    "FL-5010": 22,
    "VT-7010": 10,
    "004410": 3,
  },
  membrane: { "MB-3010": 320, "IN-4010": 108, "AD-8010": 5, "004520": 2, "004530": 2 },
  bitumen: { "MB-3040": 14, "MB-3050": 10, "AD-8040": 38, "AD-8030": 1 },
  metal: { "MT-6010": 140, "MT-6020": 3, "MT-6030": 6, "UL-2040": 8, "004510": 4 },
  tile: { "TL-6510": 480, "TL-6520": 24, "DK-4530": 60, "FL-5060": 12 },
  repair: { "FL-5040": 1, "FL-5020": 1, "FL-5050": 3, "AD-8020": 6 },
  gutter: { "GT-9010": 46, "GT-9020": 6, "GT-9030": 2, "AD-8020": 3 },
} as const;

type SampleJobStage = "created" | "in_progress" | "qc" | "rejected" | "completed";

export type SampleJob = readonly [
  title: string,
  address: string,
  customerName: string,
  roofType: keyof typeof MATERIALS_BY_ROOF_TYPE,
  stage: SampleJobStage,
  daysFromToday: number,
];

export const SAMPLE_JOBS: readonly SampleJob[] = [
  ["Hail damage re-roof", "418 Juniper Court", "Helen Brandt", "shingle", "completed", -150],
  ["Clinic TPO overlay", "2200 Medical Parkway", "Northside Clinic", "membrane", "completed", -122],
  ["Barn metal roof", "77 County Road 12", "Two Creeks Ranch", "metal", "completed", -96],
  ["Chimney flashing repair", "9 Alder Street", "Tom Okafor", "repair", "completed", -90],
  ["Duplex tear-off", "1310 Pearl Street", "Keystone Rentals", "shingle", "completed", -84],
  ["Bakery flat roof", "56 Market Square", "Rye & Co.", "bitumen", "completed", -62],
  ["Gutter replacement", "740 Foothill Drive", "Grace Lindqvist", "gutter", "completed", -55],
  ["Tile roof restoration", "3 Mission Lane", "St. Anne's Parish", "tile", "completed", -48],
  ["Library annex roof", "101 Civic Plaza", "City of Fairmont", "membrane", "qc", -41],
  ["Garage re-roof", "265 Spruce Avenue", "Victor Reyes", "shingle", "qc", -26],
  ["Porch standing seam", "88 Lakeview Terrace", "Nadia Karim", "metal", "qc", -20],
  ["Townhome row, units 1-4", "500 Aspen Way", "Aspen Way HOA", "shingle", "created", 12],
  ["Cold store membrane", "14 Freight Road", "Polar Logistics", "membrane", "created", 9],
  ["Skylight leak repair", "632 Elm Street", "Ben Adler", "repair", "created", 5],
  ["Clubhouse tile repair", "1 Fairway Circle", "Red Rock Golf Club", "tile", "created", 3],
  ["School gym roof", "900 Scholar Drive", "Fairmont Schools", "membrane", "in_progress", -15],
  ["Fire station gutters", "45 Station Street", "City of Fairmont", "gutter", "created", -1],
  ["عزل سطح Block B-12", "12 Cedar Park", "شركة الأرز العقارية", "bitumen", "in_progress", -9],
  ["Ranch house re-roof", "2750 Mesa Road", "Carla Jennings", "shingle", "rejected", -7],
  ["Workshop metal roof", "31 Foundry Lane", "Ironwood Cabinets", "metal", "in_progress", -3],
  ["Dormer flashing", "17 Willow Bend", "Peter Novak", "repair", "qc", -2],
  ["Storm damage re-roof", "804 Ridgecrest Drive", "Maria Santos", "shingle", "in_progress", -2],
  ["Retail unit overlay", "6100 Commerce Blvd", "Plaza Partners", "membrane", "in_progress", -1],
  ["Church hall gutters", "5 Mission Lane", "St. Anne's Parish", "gutter", "in_progress", 0],
  ["Bungalow re-roof", "129 Cottonwood Street", "Samir Aziz", "shingle", "created", 0],
];
