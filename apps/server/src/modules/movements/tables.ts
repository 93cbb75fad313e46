export interface MovementsTables {
  jobPlanLines: {
    companyId: string;
    jobId: string;
    materialId: string;
    warehouseId: string;
    quantity: string;
    unitPrice: string;
  };
}
