export const barcodesMigration = /* sql */ `
create table barcodes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  material_id uuid not null,
  code text not null,
  normalized_code text collate "C" not null,
  constraint barcodes_code_unique unique (company_id, normalized_code),
  foreign key (company_id, material_id) references materials (company_id, id)
);
create index barcodes_by_material on barcodes (material_id, normalized_code);
`;
