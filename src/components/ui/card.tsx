import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { View, type ViewProps } from "react-native";
import { twJoin, twMerge } from "tailwind-merge";
import { Text } from "./text";
import { useTheme } from "./theme-provider";

export function Card({ className, ...props }: ViewProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <View
      {...props}
      className={twMerge("rounded-card bg-surface p-4", className)}
      style={shadows.card}
    />
  );
}

/** Separates its children with hairlines. */
export function RowList({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className="h-[1px] bg-divider" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function RowCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card className="py-0">
      <RowList>{children}</RowList>
    </Card>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <View className="gap-2.5 pt-1">
      <View className={twJoin("flex-row items-center", action ? "-my-2.5" : "")}>
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
