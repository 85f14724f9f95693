import type { Me } from '@keyround/core/users/contract';
import type { Language } from '@keyround/core/values/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../theme/ThemeProvider';

interface Choices {
  /** Null follows the device. */
  language: Language | null;
  theme: ThemePreference;
  /** Typed in once, on a phone that was built without one. */
  serverUrl: string | null;
  /** The site switcher. Null is all of one's sites. */
  siteId: string | null;
}

export interface DeviceState extends Choices {
  me: Me | null;
}

const initialState: DeviceState = {
  me: null,
  language: null,
  theme: 'system',
  serverUrl: null,
  siteId: null,
};

export const deviceState = createSlice({
  name: 'device',
  initialState,
  reducers: {
    chose: (state, { payload }: PayloadAction<Partial<Choices>>) => ({ ...state, ...payload }),
    signedIn: (state, { payload: me }: PayloadAction<Me>) => ({ ...state, me, siteId: null }),
    // These two name the person, because a late reply may arrive after someone else has signed in.
    meRefreshed: (state, { payload: me }: PayloadAction<Me>) =>
      state.me?.id === me.id ? { ...state, me } : state,
    signedOut: (state, { payload: userId }: PayloadAction<string>) =>
      state.me?.id === userId ? { ...state, me: null } : state,
    restored: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({ ...state, ...payload }),
  },
});

export const { chose, signedIn, meRefreshed, signedOut, restored } = deviceState.actions;
