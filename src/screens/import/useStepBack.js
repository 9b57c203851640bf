import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';

/** Makes the system's Back go one step back within the screen, as the header's chevron does. */
const useStepBack = (onBack) => {
  const navigation = useNavigation();
  const intercept = useEffectEvent((event) => {
    if (event.data.action.type !== 'GO_BACK') return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => navigation.addListener('beforeRemove', (event) => intercept(event)), [navigation]);
};

export default useStepBack;
