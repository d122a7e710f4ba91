import type { RouteProps } from '@/navigation/routes';
import { FileFlow } from './FileFlow';
import { StartStep } from './StartStep';

export function ImportFileScreen({ route }: RouteProps<'ImportFile'>) {
  return <FileFlow openedFileUri={route.params?.openedFileUri} InitialStep={StartStep} />;
}
