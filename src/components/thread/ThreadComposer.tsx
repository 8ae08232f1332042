import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '../form/MessageComposer';
import { BottomBar } from '../ui/BottomBar';
import { showToast } from '../ui/overlays';
import { useSendThreadMessage, type ThreadSubject } from './queries';
import type { ThreadTone } from './tones';

const MAX_MESSAGE_LENGTH = 500;

export function ThreadComposer({
  subject,
  tone,
}: {
  subject: ThreadSubject;
  tone: ThreadTone;
}): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <BottomBar>
      <MessageComposer
        draftKey={`thread.${subject.kind}.${subject.id}`}
        sendMessage={useSendThreadMessage(subject)}
        maxLength={MAX_MESSAGE_LENGTH}
        phrases={t(`${tone}.phrases`, { returnObjects: true })}
        placeholder={t(`${tone}.placeholder`)}
        isCondolence={tone === 'condolence'}
        onSent={() => showToast(t(`${tone}.sent`))}
      />
    </BottomBar>
  );
}
