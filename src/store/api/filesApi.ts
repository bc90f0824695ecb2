import { findLastBackupTime } from '../../services/backup/createBackup';
import {
  type ExportScope,
  type ExportSummary,
  summariseExport,
} from '../../services/export/summariseExport';
import {
  listStatementAccounts,
  type StatementAccount,
} from '../../services/statements/statementAccounts';
import type { Timestamp } from '../../types/primitives';
import { baseApi, createQueryFn } from './baseApi';

export const filesApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Backup', 'Statement'] })
  .injectEndpoints({
    endpoints: builder => ({
      getExportSummary: builder.query<ExportSummary, ExportScope>({
        queryFn: createQueryFn(summariseExport),
        providesTags: ['Account', 'Transaction'],
      }),
      listStatementAccounts: builder.query<StatementAccount[], void>({
        queryFn: createQueryFn(({ database }) => listStatementAccounts(database)),
        providesTags: ['Account', 'Login', 'Statement'],
      }),
      getLastBackupTime: builder.query<Timestamp | null, void>({
        queryFn: createQueryFn(findLastBackupTime),
        providesTags: ['Backup'],
      }),
    }),
  });

export const {
  useGetExportSummaryQuery,
  useListStatementAccountsQuery,
  useGetLastBackupTimeQuery,
} = filesApi;
