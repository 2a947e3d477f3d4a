@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

:root {
  color-scheme: light dark;
  background: var(--colors-background);
  color: var(--colors-text);
  font:
    14px/20px Inter,
    sans-serif;
}

:focus-visible {
  outline: 2px solid var(--colors-primary);
  outline-offset: 1px;
}

h1,
h2,
h3,
b,
strong {
  font-weight: 600;
}
h1 {
  font-size: 18px;
}
h2 {
  font-size: 15px;
}
h3 {
  font-size: 14px;
}
li {
  list-style: none;
}

.page {
  display: grid;
  grid-template-columns: minmax(380px, 460px) repeat(2, minmax(336px, 406px));
  justify-content: safe center;
  gap: 24px;
  height: 100vh;
  padding-inline: 24px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.compact {
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 0;
}

.caption,
.empty {
  display: block;
  color: var(--colors-text-secondary);
  font-size: 13px;
  line-height: 18px;
}
.empty {
  padding: 11px;
  text-align: center;
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 20px/1 MaterialDesignIcons;
}
