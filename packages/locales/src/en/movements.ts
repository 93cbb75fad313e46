export const movements = {
  errors: {
    job_materials_locked: "This job is completed, so its materials can’t change.",
    net_quantity_changed: "Someone has just pulled or returned this. Check the new figure.",
    plan_changed: "Someone else changed this plan while you were editing it.",
    warehouse_not_on_job: "This warehouse is no longer on the job.",
    planned_material_deleted: "This item was deleted from inventory. Remove it from the plan.",
    return_exceeds_net: "That is more than this job has out.",
  },
};
