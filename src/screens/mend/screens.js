import DoublesScreen from './DoublesScreen';
import RepairsScreen from './RepairsScreen';

export const SCREENS = { Doubles: DoublesScreen, Repairs: RepairsScreen };
