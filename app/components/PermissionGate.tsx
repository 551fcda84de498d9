import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {usePermission} from '../hooks/usePermission';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {LoadingState} from './LoadingState';

type CapturePermission = 'microphone' | 'camera';

export function PermissionExplanation({name}: {name: CapturePermission}) {
  const {t} = useTranslation();
  const {permissions} = useServices();

  return (
    <EmptyState
      imageIds={[name]}
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.message`)}>
      <Button
        icon={faGear}
        label={t('common.openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </EmptyState>
  );
}

interface PermissionGateProps {
  name: CapturePermission;
  /** What stays usable without the permission, shown under the explanation. */
  deniedFooter?: ReactNode;
  children: ReactNode;
}

/** Asks for a permission, and renders `children` only while it is granted. */
export function PermissionGate({
  name,
  deniedFooter,
  children,
}: PermissionGateProps) {
  const status = usePermission(name);

  if (status === 'undetermined') {
    return <LoadingState />;
  }
  return status === 'granted' ? (
    children
  ) : (
    <>
      <PermissionExplanation name={name} />
      {deniedFooter}
    </>
  );
}
