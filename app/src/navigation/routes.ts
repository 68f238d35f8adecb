import type { Desk } from '@agri/core/rules/desks';
import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type SupplierSegment = 'lots' | 'requirements' | 'browse';

export type TabParams = {
  Market: { segment?: SupplierSegment } | undefined;
  Orders: undefined;
  Finance: undefined;
  Support: { orderId?: string } | undefined;
  Profile: undefined;
};

/** Every screen's parameters. Each file in `areas/` adds its own. */
export interface Routes {
  SignIn: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  Console: { desk?: Desk; id?: string } | undefined;
}

export type StackParams = { [Name in keyof Routes]: Routes[Name] };

export interface ScreenEntry {
  /** Its address under `/app/`. */
  path: string;
  component: ComponentType;
  /** Drawn over the screen that opened it. */
  sheet?: true;
  /** Who can open it: businesses, unless this says otherwise. */
  audience?: 'staff' | 'both';
}

export type Screens = Partial<Record<keyof Routes, ScreenEntry>>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

type AllParams = StackParams & TabParams;

// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- a screen names its own route
export function useParams<Name extends keyof AllParams>() {
  return useRoute<RouteProp<AllParams, Name>>().params as AllParams[Name];
}
