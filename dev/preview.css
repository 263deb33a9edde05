@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../assets/fonts/PretendardStd-Regular.otf');
}

@font-face {
  font-family: 'PretendardStd-Medium';
  src: url('../assets/fonts/PretendardStd-Medium.otf');
}

@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../assets/fonts/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../assets/fonts/PretendardStd-Bold.otf');
}

@font-face {
  font-family: 'MaterialCommunityIcons';
  src: url('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  background: #2b2f36;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

#root,
#storybook-root {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100vw;
  height: 100dvh;
  overflow: hidden;
}

@media (min-width: 600px) {
  #root,
  #storybook-root {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px #14171c;
  }
}

/* A mouse drag on the layout would select its letters. */
svg text {
  user-select: none;
}
