import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { PersonCard } from "@/components/people/person-card";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import type { Person } from "@/src/stores/contacts";
import { openReport } from "./open-report";
import { useBlocking } from "./useBlocking";

export function BlockedCard({ person }: { person: Person }): ReactElement {
	const { unblock } = useBlocking();
	return (
		<PersonCard
			avatar={person.avatar}
			name={person.name}
			detail={t`Can't reach you`}
		>
			<Row wrap>
				<Button
					compact
					grow
					variant="secondary"
					label={t`Report`}
					spokenLabel={t`Report ${{ name: person.name }}`}
					onPress={() => openReport(person)}
				/>
				<Button
					compact
					grow
					variant="secondary"
					label={t`Unblock`}
					spokenLabel={t`Unblock ${{ name: person.name }}`}
					onPress={() => unblock(person)}
				/>
			</Row>
		</PersonCard>
	);
}
