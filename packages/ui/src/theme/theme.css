@source "..";

/* In points, so that a larger browser font enlarges text and not padding, as on phones. */
@theme {
  --spacing: 4px;
  --radius-md: 6px;
  --radius-lg: 8px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;
}

/* Each weight is its own family because React Native does not select weights of a loaded font. */
@theme {
  --font-body: "SourceSans3_400Regular";
  --font-strong: "SourceSans3_600SemiBold";
  --font-title: "Montserrat_600SemiBold";
  --font-display: "Montserrat_700Bold";
  --font-arabic-body: "Cairo_400Regular";
  --font-arabic-strong: "Cairo_600SemiBold";
  --font-arabic-title: "Cairo_700Bold";
}

/* Tints are opaque, so their contrast with text does not depend on the surface behind them. */
@layer theme {
  :root {
    @variant light {
      --color-page: #ffffff;
      --color-surface: #f3f3f3;
      --color-card: #ffffff;
      --color-pressed: #ebebeb;
      --color-border: #dadada;
      --color-control: #858585;
      --color-foreground: #1e1e1e;
      --color-muted: #636363;
      --color-backdrop: #00000073;
      --color-on-fill: #ffffff;
      --color-accent: #3c6ec8;
      --color-accent-pressed: #3264be;
      --color-accent-tint: #e8eef8;
      --color-accent-text: #2c5aae;
      --color-danger: #c83c3c;
      --color-danger-pressed: #b43232;
      --color-danger-tint: #f8e8e8;
      --color-danger-text: #b02a2a;
      --color-warning: #c8ba3c;
      --color-warning-tint: #f7f5e4;
      --color-warning-text: #6e6410;
      --color-success: #43c83c;
      --color-success-tint: #e5f7e4;
      --color-success-text: #1e7019;
    }

    @variant dark {
      --color-page: #131313;
      --color-surface: #1e1e1e;
      --color-card: #242424;
      --color-pressed: #303030;
      --color-border: #333333;
      --color-control: #858585;
      --color-foreground: #ffffff;
      --color-muted: #b3b3b3;
      --color-backdrop: #000000a6;
      --color-on-fill: #ffffff;
      --color-accent: #3c6ec8;
      --color-accent-pressed: #3264be;
      --color-accent-tint: #293345;
      --color-accent-text: #7fa6ec;
      --color-danger: #c83c3c;
      --color-danger-pressed: #b43232;
      --color-danger-tint: #452929;
      --color-danger-text: #f08585;
      --color-warning: #c8ba3c;
      --color-warning-tint: #3e3c28;
      --color-warning-text: #c8ba3c;
      --color-success: #43c83c;
      --color-success-tint: #293e28;
      --color-success-text: #43c83c;
    }
  }
}
