import { useState, type ReactElement } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { toCalendarDate } from "@/domain/time";
import type { Services } from "@/services/services";
import {
  EMPTY_DOCUMENT,
  serializeDocument,
  STORAGE_KEY,
  type StoredDocument,
} from "@/store/storage/document";
import { THEMES } from "@/theme";
import { PERMISSIONS, type FakeNotificationService } from "./fake-notification-service";
import type { FakeBillingService } from "./FakeBillingService";
import { createSampleStock } from "./sample-kitchen";

const FAILURES = [null, "offline", "refused", "cancelled", "pending", "unavailable"] as const;
const DELAYS_MS = [0, 600, 4000, 15_000];

interface Choice {
  label: string;
  isSelected?: boolean;
  onSelect: () => void;
}

interface DevPanelProps {
  services: Pick<Services, "storage" | "getTime">;
  billing: FakeBillingService;
  fakeNotifications?: FakeNotificationService;
  onRestart: () => void;
}

function listChoices({
  services,
  billing,
  fakeNotifications,
  onRestart,
}: DevPanelProps): Record<string, Choice[]> {
  const replaceDocument = (document: StoredDocument): void =>
    void services.storage.setItem(STORAGE_KEY, serializeDocument(document)).then(onRestart);

  return {
    "Store failure": FAILURES.map((failure) => ({
      label: failure ?? "none",
      isSelected: billing.state.failure === failure,
      onSelect: () => billing.updateState({ failure }),
    })),
    "Store delay": DELAYS_MS.map((delayMs) => ({
      label: `${delayMs} ms`,
      isSelected: billing.state.delayMs === delayMs,
      onSelect: () => billing.updateState({ delayMs }),
    })),
    Trial: [true, false].map((isTrialEligible) => ({
      label: isTrialEligible ? "eligible" : "not eligible",
      isSelected: billing.state.isTrialEligible === isTrialEligible,
      onSelect: () => billing.updateState({ isTrialEligible }),
    })),
    "Store event": [
      { label: "family share", onSelect: () => billing.emitEntitlement("yearly") },
      { label: "lapse", onSelect: () => billing.emitEntitlement(null) },
    ],
    ...(fakeNotifications && {
      "Notification permission": Object.entries(PERMISSIONS).map(([label, permission]) => ({
        label,
        isSelected: fakeNotifications.permission === permission,
        onSelect: () => {
          fakeNotifications.permission = permission;
          onRestart();
        },
      })),
    }),
    "Replace the app’s data": [
      {
        label: "sample kitchen",
        onSelect: () =>
          replaceDocument({
            ...EMPTY_DOCUMENT,
            stock: createSampleStock(toCalendarDate(services.getTime())),
          }),
      },
      {
        label: "reset",
        onSelect: () => {
          billing.resetState();
          replaceDocument(EMPTY_DOCUMENT);
        },
      },
    ],
  };
}

/** A handle in the right gutter that opens the switches for the fake services. */
export function DevPanel(props: DevPanelProps): ReactElement {
  // The fakes are mutable, so the choices are rebuilt after each selection. Null means closed.
  const [choicesByGroup, setChoicesByGroup] = useState<Record<string, Choice[]> | null>(null);
  const showChoices = (): void => setChoicesByGroup(listChoices(props));
  const closePanel = (): void => setChoicesByGroup(null);

  if (!choicesByGroup) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={showChoices}
        style={styles.handleArea}
      >
        <View style={styles.handle} />
      </Pressable>
    );
  }
  return (
    <Modal transparent onRequestClose={closePanel}>
      <Pressable
        role="button"
        aria-label="Close dev panel"
        onPress={closePanel}
        style={styles.scrim}
      />
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        {Object.entries(choicesByGroup).map(([group, choices]) => (
          <View key={group} style={styles.group}>
            <Text style={styles.heading}>{group}</Text>
            {choices.map(({ label, isSelected, onSelect }) => (
              <Pressable
                key={label}
                role="button"
                onPress={() => {
                  onSelect();
                  showChoices();
                }}
                style={[styles.choice, isSelected && styles.selectedChoice]}
              >
                <Text style={styles.label}>{label}</Text>
              </Pressable>
            ))}
          </View>
        ))}
      </ScrollView>
    </Modal>
  );
}

const { colors } = THEMES.dark;
const styles = StyleSheet.create({
  handleArea: { position: "absolute", right: 0, top: "45%", padding: 6 },
  handle: { width: 4, height: 40, borderRadius: 2, backgroundColor: colors.outline, opacity: 0.5 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: { flexGrow: 0, maxHeight: "75%", backgroundColor: colors.background },
  content: { gap: 16, padding: 20, paddingBottom: 40 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  heading: { width: "100%", color: colors.textSecondary },
  choice: { padding: 12, borderRadius: 12, backgroundColor: colors.surface },
  selectedChoice: { backgroundColor: colors.accent },
  label: { color: colors.textPrimary },
});
