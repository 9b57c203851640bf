@font-face {
  font-family: HankenGrotesk-Regular;
  src: url('@expo-google-fonts/hanken-grotesk/400Regular/HankenGrotesk_400Regular.ttf');
}

@font-face {
  font-family: HankenGrotesk-Medium;
  src: url('@expo-google-fonts/hanken-grotesk/500Medium/HankenGrotesk_500Medium.ttf');
}

@font-face {
  font-family: HankenGrotesk-Bold;
  src: url('@expo-google-fonts/hanken-grotesk/700Bold/HankenGrotesk_700Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #003a60;
  outline-offset: -2px;
}

/* The frame around a text field shows its focus. */
input:focus-visible:not([role='switch']),
textarea:focus-visible {
  outline: none;
}

div:has(> input[role='searchbox']:focus-visible) {
  box-shadow: 0 0 0 2px #003a60;
}

/* The field draws its own arrow. */
select {
  appearance: none;
  text-overflow: ellipsis;
}
