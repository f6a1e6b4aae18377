import type { ReactElement } from "react";
import { getDinner } from "@/catalog/lookup";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { RowCard } from "@/components/ui/card";
import { PageHeader } from "@/components/ui/headers";
import { EmptyState } from "@/components/ui/illustration";
import { Picture } from "@/components/ui/picture";
import { Row } from "@/components/ui/row";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { TextButton } from "@/components/ui/text-button";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { includeDinner } from "@/store/settings/settings-slice";

export function ExcludedDinnersScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { catalog } = useServices();
  const excludedIds = useAppSelector((state) => state.settings.excludedDinnerIds);
  const dinners = excludedIds.map((dinnerId) => getDinner(catalog, dinnerId));

  return (
    <Screen>
      <PageHeader title="Never suggested" />
      <ScreenBody hasBottomInset>
        {dinners.length === 0 ? (
          <EmptyState
            illustration="energy-okay"
            title="Everything’s on the menu"
            message="If a dinner is never for you, tap “Not this”, then “Never suggest this”. It will wait here."
          />
        ) : (
          <RowCard>
            {dinners.map(({ id, title }) => (
              <Row
                key={id}
                leading={<Picture source={DINNER_PICTURES[id]} size={56} />}
                title={title}
                trailing={
                  <TextButton
                    label="Allow"
                    aria-label={`Allow ${title}`}
                    onPress={() => dispatch(includeDinner(id))}
                  />
                }
              />
            ))}
          </RowCard>
        )}
      </ScreenBody>
    </Screen>
  );
}
