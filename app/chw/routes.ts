import { MyProgressScreen } from './MyProgressScreen';

export type ChwParamList = {
  MyProgress: undefined;
};

export const CHW_SCREENS = { MyProgress: MyProgressScreen };
