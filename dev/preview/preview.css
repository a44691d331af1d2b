@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* The app draws its own border and focus state around these controls. */
#root :is(input, textarea, select) {
  border: 0;
  outline: 0;
}

#root select {
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}

/* The phone detaches inactive tabs; here they would stay in the focus order. */
[aria-hidden='true']:not([role='dialog']):has(button) {
  visibility: hidden;
}
