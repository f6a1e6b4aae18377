import { createAction } from "@reduxjs/toolkit";
import type { Timestamp } from "@/domain/time";
import type { StoredDocument } from "./storage/document";

/** Replaces the persistent part of every slice. */
export const hydrateState = createAction<StoredDocument>("app/hydrateState");

/** Applies every change that is due at the given time: midnight, timer ends and expiry. */
export const advanceClock = createAction<Timestamp>("app/advanceClock");
