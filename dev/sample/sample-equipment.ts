import type { EquipmentCondition } from "@ridgeboard/domain/equipment/equipment-schemas";

export type SampleEquipmentState =
  | "unused"
  | "available"
  | "repaired"
  | "declined"
  | "requested"
  | "requestedTwice"
  | "assigned"
  | "dueTomorrow"
  | "overdue"
  | "inMaintenance"
  | "returnedDamaged";

/** The worker with the same index as the entry, wrapping around, requests or holds it. */
type SampleEquipment = readonly [
  name: string,
  serial: string,
  condition: EquipmentCondition,
  state: SampleEquipmentState,
];

export const SAMPLE_EQUIPMENT: readonly SampleEquipment[] = [
  ["Leister Triac ST hot-air welder", "LT-220418", "good", "dueTomorrow"],
  ["Leister Varimat V2 seam welder", "LV-190772", "excellent", "requestedTwice"],
  ["Bostitch RN46 coil nailer", "RN46-30917", "normal", "overdue"],
  ["Max CN445R3 coil nailer", "CN-0084412", "good", "assigned"],
  ["TranzSporter TP250 ladder hoist", "TP250-1184", "normal", "requested"],
  ["Werner 32 ft extension ladder", "WL-32-007", "fair", "available"],
  ["Rolair twin-tank compressor", "RA-4090-553", "normal", "returnedDamaged"],
  ["Honda EU7000 generator", "EEJD-104482", "good", "inMaintenance"],
  ["DBI-Sala harness and lifeline", "DS-771203", "excellent", "assigned"],
  ["Garlock roof cutter", "GC-13-2291", "fair", "repaired"],
  ["Tapco Pro 14 siding brake", "TP14-60318", "good", "available"],
  ["Red Dragon torch kit", "RD-400-118", "normal", "overdue"],
  ["Stinger CN100B cap nailer", "ST-100-4471", "good", "available"],
  ["FLIR E8 thermal camera", "FL-63908812", "excellent", "declined"],
  ["Tramex Dec moisture scanner", "TX-DS-0932", "excellent", "unused"],
  ["RhinoBond induction welder", "RB-2207-66", "good", "assigned"],
  ["Stihl TS 420 cut-off saw", "TS420-18830", "normal", "available"],
  ["Malco TurboShear HD", "TSHD-5520", "good", "repaired"],
  ["Rolling magnetic sweeper 30 in", "MS-30-002", "fair", "available"],
  ["Graco GH 933 coating sprayer", "GH933-7741", "good", "inMaintenance"],
];
