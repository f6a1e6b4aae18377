import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectLastCheckIn } from "@/store/picking/picking-selectors";
import { repeatLastCheckIn } from "@/store/picking/picking-thunks";
import { summarizeAnswers } from "../check-in/questions";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

export function RepeatCheckInCard(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useLayoutClass();
  const summary = useAppSelector((state) => {
    const checkIn = selectLastCheckIn(state);
    return checkIn && summarizeAnswers(checkIn);
  });
  if (!summary) return null;

  return (
    <Touchable
      aria-label={`Same as last time, ${summary}`}
      onPress={() => {
        dispatch(repeatLastCheckIn());
        navigation.navigate("Pick");
      }}
      className="flex-row items-center gap-3 rounded-card bg-accentSoft py-3 pl-4 pr-2"
    >
      {!isNarrow && <Icon name="history" size={26} />}
      <View className="flex-1">
        <Text variant="strong" color="accentText">
          Same as last time
        </Text>
        <Text variant="small">{summary}</Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
