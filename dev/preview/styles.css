@font-face {
  font-family: Archivo-Regular;
  src: url('../../assets/fonts/Archivo-Regular.ttf');
}
@font-face {
  font-family: Archivo-SemiBold;
  src: url('../../assets/fonts/Archivo-SemiBold.ttf');
}
@font-face {
  font-family: Archivo-Bold;
  src: url('../../assets/fonts/Archivo-Bold.ttf');
}
@font-face {
  font-family: Archivo-ExtraBold;
  src: url('../../assets/fonts/Archivo-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #55585c;
}

#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

input {
  outline: none;
}

/* Beside the phone's frame. A narrow window has no room, and leaves only its access key. */
#menu-button {
  position: fixed;
  top: 16px;
  left: calc(50% + 231px);
  padding: 8px 12px;
  white-space: nowrap;
}
