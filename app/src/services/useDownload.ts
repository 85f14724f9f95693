import type { EndpointName, Sent } from '@keyround/core/api/contract';
import { describeRequest } from '@keyround/core/api/request';
import { Problem } from '@keyround/core/problems/problem';
import { useDevice } from '../domain/device';
import { DownloadRefused, type NamedFile } from '../domain/files';
import { useSession } from '../session/useSession';

/** Hands the file that an endpoint answers with to the share sheet, or to the browser's downloads. */
export function useDownload() {
  const { api } = useSession();
  const { files } = useDevice();
  return async <Name extends EndpointName>(name: Name, input: Sent<Name>, file: NamedFile) => {
    const url = api.serverUrl + describeRequest(name, input).path;
    const accessToken = await api.accessToken();
    try {
      await files.download({ ...file, url, accessToken });
    } catch (error) {
      if (!(error instanceof DownloadRefused)) throw new Problem('unreachable');
      if (error.status !== 401) throw error;
      await files.download({ ...file, url, accessToken: await api.renew(accessToken) });
    }
  };
}
