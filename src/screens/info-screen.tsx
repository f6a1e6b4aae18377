import type { ReactElement } from "react";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import { INFO_PAGES } from "@/components/settings/info-pages";
import { Card, RowCard } from "@/components/ui/card";
import { PageHeader } from "@/components/ui/headers";
import { PictureTile } from "@/components/ui/picture";
import { Row } from "@/components/ui/row";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { formatCount } from "@/domain/text";
import { useServices } from "@/hooks/use-services";
import type { RootScreenProps } from "@/navigation/routes";

export function InfoScreen({ route: { params } }: RootScreenProps<"Info">): ReactElement {
  const { title, sections } = INFO_PAGES[params.topic];
  return (
    <Screen>
      <PageHeader title={title} />
      <ScreenBody hasBottomInset>
        {params.topic === "fridgeTimes" && <FridgeTimesTable />}
        {sections.map(({ heading, text }) => (
          <Card key={heading} className="gap-1">
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            <Text color="textSecondary">{text}</Text>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}

function FridgeTimesTable(): ReactElement {
  const { catalog } = useServices();
  return (
    <RowCard>
      {[...catalog.ingredientsById.values()].map(
        ({ id, name, fridgeDays }) =>
          fridgeDays !== null && (
            <Row
              key={id}
              leading={<PictureTile source={INGREDIENT_PICTURES[id]} />}
              title={name}
              trailing={<Text variant="strong">{formatCount(fridgeDays, "day")}</Text>}
            />
          ),
      )}
    </RowCard>
  );
}
