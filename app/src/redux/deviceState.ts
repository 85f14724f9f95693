import type { Me } from '@keyround/core/users/contract';
import type { Language } from '@keyround/core/values/language';
import type { Instant } from '@keyround/core/values/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../theme/ThemeProvider';

interface Choices {
  /** Null follows the device. */
  language: Language | null;
  /** The server, which writes the person's mail, has not been told of the language yet. */
  languageUnsent: boolean;
  theme: ThemePreference;
  /** Typed in once, on a phone that was built without one. */
  serverUrl: string | null;
  /** Where the site switcher was last put. Null is all of one's sites. */
  siteId: string | null;
  /** The organization whose first-day steps are over, or hidden. */
  pastFirstDay: string | null;
  /** Where to go after signing in. It is kept here because a mailed link opens another tab. */
  wanted: { path: string; at: Instant } | null;
}

export interface DeviceState extends Choices {
  me: Me | null;
  /** Whoever was using the device when the server ended their session. */
  ended: Pick<Me, 'id' | 'name' | 'email'> | null;
}

const initialState: DeviceState = {
  me: null,
  ended: null,
  language: null,
  languageUnsent: false,
  theme: 'system',
  serverUrl: null,
  siteId: null,
  pastFirstDay: null,
  wanted: null,
};

export const deviceState = createSlice({
  name: 'device',
  initialState,
  reducers: {
    chose: (state, { payload }: PayloadAction<Partial<Choices>>) => ({ ...state, ...payload }),
    choseLanguage: (state, { payload: language }: PayloadAction<Language>) => ({
      ...state,
      language,
      languageUnsent: true,
    }),
    signedIn: (state, { payload: me }: PayloadAction<Me>) => ({ ...state, me, ended: null, siteId: null }),
    // These two name the person, because a late reply may arrive after someone else has signed in.
    meRefreshed: (state, { payload: me }: PayloadAction<Me>) =>
      state.me?.id === me.id ? { ...state, me } : state,
    signedOut(state, { payload: { id, byForce } }: PayloadAction<{ id: string; byForce: boolean }>) {
      const person = state.me ?? state.ended;
      if (person?.id !== id) return state;
      return { ...state, me: null, ended: byForce ? { id, name: person.name, email: person.email } : null };
    },
    restored: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({ ...state, ...payload }),
  },
});

export const { chose, choseLanguage, signedIn, meRefreshed, signedOut, restored } = deviceState.actions;
