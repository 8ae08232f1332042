import { useEffect, type ReactElement } from 'react';

import type { Schemas } from '../../../services/api/types';
import { EmptySeatSheet, ListenersSheet, RequestsSheet } from './AudienceSheets';
import { ContestSheet, TurnSheet } from './TurnSheets';
import { MemberSheet } from './MemberSheet';
import { OptionsSheet } from './OptionsSheet';
import { BackgroundSheet, ModeSheet, SubjectSheet } from './SettingsSheets';
import { removeSheet, useSheetStore } from './sheetStore';
import { SoundsSheet } from './SoundsSheet';

export function RoomSheets({ details }: { details: Schemas['RoomDetails'] }): ReactElement | null {
  const route = useSheetStore((state) => state.route);
  useEffect(() => removeSheet, []);

  switch (route?.name) {
    case undefined:
      return null;
    case 'member':
      return <MemberSheet key={route.member.id} member={route.member} messageId={route.messageId} />;
    case 'emptySeat':
      return <EmptySeatSheet index={route.index} />;
    case 'listeners':
      return <ListenersSheet roomId={details.id} seatIndex={route.seatIndex} />;
    case 'requests':
      return <RequestsSheet />;
    case 'options':
      return <OptionsSheet details={details} />;
    case 'sounds':
      return <SoundsSheet soundPack={details.soundPack} />;
    case 'background':
      return <BackgroundSheet background={details.background} />;
    case 'mode':
      return <ModeSheet mode={details.mode} />;
    case 'subject':
      return <SubjectSheet subject={details.subject} />;
    case 'turn':
      return <TurnSheet />;
    case 'contest':
      return <ContestSheet />;
  }
}
