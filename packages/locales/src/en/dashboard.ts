export const dashboard = {
  totalJobs: "Total Jobs",
  activeJobs: "Active Jobs",
  completedJobs: "Completed Jobs",
  overallCost: "Overall Cost",
  recentJobs: "Recent jobs",
  seeAll: "See all",
  seeAllOf: "See all: {{group}}",
  waiting: {
    title: "Waiting for you",
    rejectedJobs: "Rejected in QC",
    jobsToInspect: "Ready to inspect",
    todayJobs: "Planned for today",
    equipmentRequests: "Tool requests to approve",
    overdueEquipment: "Overdue tools",
    heldEquipment: "Your tools, due back",
    lateJobs: "Late to start",
    lowStock: "Low stock",
  },
  setup: {
    title: "Set up your company",
    description: "Get these ready, then create your first job.",
    progress: "Setup progress",
    warehouse: {
      title: "Add a warehouse",
      description: "A yard, a shop or a truck that holds stock.",
    },
    materials: {
      title: "Add materials",
      description: "What you stock, with prices and quantities.",
    },
    team: {
      title: "Invite your team",
      description: "Your crew, and a QC inspector to approve jobs.",
    },
  },
  errors: {},
};
