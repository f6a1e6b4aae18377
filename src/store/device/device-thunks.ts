import { advanceClock } from "../actions";
import type { AppThunk } from "../types";

export function refreshClock(): AppThunk {
  return (dispatch, _getState, { getTime }) => {
    dispatch(advanceClock(getTime()));
  };
}
