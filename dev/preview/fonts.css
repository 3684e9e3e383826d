@font-face {
  font-family: Nunito-Regular;
  src: url('../../assets/fonts/Nunito-Regular.ttf');
}

@font-face {
  font-family: Nunito-SemiBold;
  src: url('../../assets/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Regular;
  src: url('../../assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
