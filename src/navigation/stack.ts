// Features import this module, not ./index: the index imports the features.
import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootNavigation, RootParamList } from './types';

export const Stack = createNativeStackNavigator<RootParamList>();

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

export type { RootParamList, RootScreenProps } from './types';
