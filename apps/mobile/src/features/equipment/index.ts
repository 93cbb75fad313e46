export { StatusBadges } from "./components/equipment-badges";
