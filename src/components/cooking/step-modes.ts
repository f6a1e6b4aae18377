import type { StepMode } from "@/catalog/types";
import type { IconName } from "../ui/icon";
import type { Tone } from "../ui/tones";

export const STEP_MODES: Record<StepMode, { label: string; icon: IconName; tone: Tone }> = {
  feet: { label: "On your feet", icon: "walk", tone: "accent" },
  sit: { label: "Sit down", icon: "sofa-single", tone: "secondary" },
};
