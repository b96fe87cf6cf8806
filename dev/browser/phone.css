@font-face {
  font-family: Roboto-Regular;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto-Medium;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: Roboto-Black;
  src: url('../../assets/fonts/Roboto-Black.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* As on a phone, a scroll bar takes no room. */
* {
  scrollbar-width: none;
}
