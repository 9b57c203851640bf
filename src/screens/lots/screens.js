import LotFormScreen from './LotFormScreen';
import LotScreen from './LotScreen';
import LotsScreen from './LotsScreen';

export const SCREENS = { Lots: LotsScreen, LotForm: LotFormScreen, Lot: LotScreen };
