import { useNavigation } from '@react-navigation/native';

/** Goes back one screen, however often it is tapped while the screen slides away. */
const useLeave = () => {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
};

export default useLeave;
