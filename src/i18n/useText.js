import { useSelector } from 'react-redux';
import { textFor } from './text';

const useText = () => useSelector(({ settings }) => textFor(settings.language, settings.areaUnit));

export default useText;
