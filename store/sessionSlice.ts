import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, SessionEndReason } from '@/lib/session/account';

interface SessionState {
  account: Account | null;
  /** Set when the user did not sign out by choice, so that Sign in can say why it is back. */
  endedSession: { email: string; reason: SessionEndReason } | null;
}

const initialState: SessionState = { account: null, endedSession: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, action: PayloadAction<Account>) => ({
      account: action.payload,
      endedSession: null,
    }),
    updateUser(state, action: PayloadAction<Account['user']>) {
      if (state.account?.user.id === action.payload.id) state.account.user = action.payload;
    },
    endSession(state, action: PayloadAction<{ userId: string; reason: SessionEndReason }>) {
      if (state.account?.user.id !== action.payload.userId) return;
      state.endedSession = { email: state.account.user.email, reason: action.payload.reason };
      state.account = null;
    },
    clearSession: () => initialState,
  },
});

export const { startSession, updateUser, endSession, clearSession } = sessionSlice.actions;
