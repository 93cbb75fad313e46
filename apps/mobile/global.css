@import "tailwindcss";
@import "uniwind";
@import "../../packages/ui/src/theme/theme.css";

@source "./app";
@source "./src";
