import { baseApi as api } from './base-api';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    createAccount: build.mutation<CreateAccountApiResponse, CreateAccountApiArg>({
      query: (queryArg) => ({ url: `/accounts`, method: 'POST', body: queryArg.accountCreate }),
    }),
    renameAccount: build.mutation<RenameAccountApiResponse, RenameAccountApiArg>({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}`,
        method: 'PATCH',
        body: queryArg.accountUpdate,
      }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}`,
        method: 'DELETE',
      }),
    }),
    setAccountBalance: build.mutation<SetAccountBalanceApiResponse, SetAccountBalanceApiArg>({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}/balance`,
        method: 'PUT',
        body: queryArg.balanceUpdate,
      }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({ url: `/auth/signup`, method: 'POST', body: queryArg.signupRequest }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.loginRequest }),
    }),
    renewToken: build.mutation<RenewTokenApiResponse, RenewTokenApiArg>({
      query: () => ({ url: `/auth/renew`, method: 'POST' }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordResetRequest,
      }),
    }),
    resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirmation`,
        method: 'POST',
        body: queryArg.passwordResetConfirmation,
      }),
    }),
    getAssetHistory: build.query<GetAssetHistoryApiResponse, GetAssetHistoryApiArg>({
      query: (queryArg) => ({
        url: `/asset-history`,
        params: {
          groupId: queryArg.groupId,
        },
      }),
    }),
    submitPurchase: build.mutation<SubmitPurchaseApiResponse, SubmitPurchaseApiArg>({
      query: (queryArg) => ({
        url: `/subscription`,
        method: 'PUT',
        body: queryArg.purchaseSubmission,
      }),
    }),
    chooseActiveConnections: build.mutation<
      ChooseActiveConnectionsApiResponse,
      ChooseActiveConnectionsApiArg
    >({
      query: (queryArg) => ({
        url: `/plan/connections`,
        method: 'PUT',
        body: queryArg.connectionChoice,
      }),
    }),
    listBudgetSuggestions: build.query<
      ListBudgetSuggestionsApiResponse,
      ListBudgetSuggestionsApiArg
    >({
      query: () => ({ url: `/budget-suggestions` }),
    }),
    setBudgetLimits: build.mutation<SetBudgetLimitsApiResponse, SetBudgetLimitsApiArg>({
      query: (queryArg) => ({
        url: `/budgets/${encodeURIComponent(String(queryArg.month))}`,
        method: 'PUT',
        body: queryArg.budgetUpdate,
      }),
    }),
    createCategory: build.mutation<CreateCategoryApiResponse, CreateCategoryApiArg>({
      query: (queryArg) => ({ url: `/categories`, method: 'POST', body: queryArg.categoryCreate }),
    }),
    renameCategory: build.mutation<RenameCategoryApiResponse, RenameCategoryApiArg>({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.categoryId))}`,
        method: 'PATCH',
        body: queryArg.categoryUpdate,
      }),
    }),
    deleteCategory: build.mutation<DeleteCategoryApiResponse, DeleteCategoryApiArg>({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.categoryId))}`,
        method: 'DELETE',
        params: {
          destinationId: queryArg.destinationId,
        },
      }),
    }),
    createConnection: build.mutation<CreateConnectionApiResponse, CreateConnectionApiArg>({
      query: (queryArg) => ({
        url: `/connections`,
        method: 'POST',
        body: queryArg.connectionCreate,
      }),
    }),
    refreshConnection: build.mutation<RefreshConnectionApiResponse, RefreshConnectionApiArg>({
      query: (queryArg) => ({
        url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}/refresh`,
        method: 'POST',
      }),
    }),
    relinkConnection: build.mutation<RelinkConnectionApiResponse, RelinkConnectionApiArg>({
      query: (queryArg) => ({
        url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}/credentials`,
        method: 'PUT',
        body: queryArg.credentials,
      }),
    }),
    deleteConnection: build.mutation<DeleteConnectionApiResponse, DeleteConnectionApiArg>({
      query: (queryArg) => ({
        url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
        method: 'DELETE',
        params: {
          deletesHistory: queryArg.deletesHistory,
        },
      }),
    }),
    exportTransactions: build.query<ExportTransactionsApiResponse, ExportTransactionsApiArg>({
      query: () => ({ url: `/exports/transactions.csv` }),
    }),
    exportRecords: build.query<ExportRecordsApiResponse, ExportRecordsApiArg>({
      query: () => ({ url: `/exports/records.json` }),
    }),
    listGeneralLedgerLinks: build.mutation<
      ListGeneralLedgerLinksApiResponse,
      ListGeneralLedgerLinksApiArg
    >({
      query: (queryArg) => ({
        url: `/general-ledger/links`,
        method: 'POST',
        body: queryArg.generalLedgerLogin,
      }),
    }),
    copyGeneralLedgerLinks: build.mutation<
      CopyGeneralLedgerLinksApiResponse,
      CopyGeneralLedgerLinksApiArg
    >({
      query: (queryArg) => ({
        url: `/general-ledger/copies`,
        method: 'POST',
        body: queryArg.linkCopyRequest,
      }),
    }),
    createSavingsGoal: build.mutation<CreateSavingsGoalApiResponse, CreateSavingsGoalApiArg>({
      query: (queryArg) => ({ url: `/goals`, method: 'POST', body: queryArg.savingsGoalInput }),
    }),
    updateSavingsGoal: build.mutation<UpdateSavingsGoalApiResponse, UpdateSavingsGoalApiArg>({
      query: (queryArg) => ({
        url: `/goals/${encodeURIComponent(String(queryArg.goalId))}`,
        method: 'PUT',
        body: queryArg.savingsGoalInput,
      }),
    }),
    deleteSavingsGoal: build.mutation<DeleteSavingsGoalApiResponse, DeleteSavingsGoalApiArg>({
      query: (queryArg) => ({
        url: `/goals/${encodeURIComponent(String(queryArg.goalId))}`,
        method: 'DELETE',
      }),
    }),
    listGoalContributions: build.query<
      ListGoalContributionsApiResponse,
      ListGoalContributionsApiArg
    >({
      query: (queryArg) => ({
        url: `/goals/${encodeURIComponent(String(queryArg.goalId))}/contributions`,
      }),
    }),
    createGoalContribution: build.mutation<
      CreateGoalContributionApiResponse,
      CreateGoalContributionApiArg
    >({
      query: (queryArg) => ({
        url: `/goals/${encodeURIComponent(String(queryArg.goalId))}/contributions`,
        method: 'POST',
        body: queryArg.contributionCreate,
      }),
    }),
    deleteGoalContribution: build.mutation<
      DeleteGoalContributionApiResponse,
      DeleteGoalContributionApiArg
    >({
      query: (queryArg) => ({
        url: `/goals/${encodeURIComponent(String(queryArg.goalId))}/contributions/${encodeURIComponent(String(queryArg.contributionId))}`,
        method: 'DELETE',
      }),
    }),
    createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
      query: (queryArg) => ({ url: `/groups`, method: 'POST', body: queryArg.groupCreate }),
    }),
    updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        method: 'PATCH',
        body: queryArg.groupUpdate,
      }),
    }),
    deleteGroup: build.mutation<DeleteGroupApiResponse, DeleteGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        method: 'DELETE',
      }),
    }),
    listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
      query: () => ({ url: `/imports` }),
    }),
    previewImport: build.mutation<PreviewImportApiResponse, PreviewImportApiArg>({
      query: (queryArg) => ({ url: `/imports`, method: 'POST', body: queryArg.bodyPreviewImport }),
    }),
    getImport: build.query<GetImportApiResponse, GetImportApiArg>({
      query: (queryArg) => ({ url: `/imports/${encodeURIComponent(String(queryArg.importId))}` }),
    }),
    mapImportAccounts: build.mutation<MapImportAccountsApiResponse, MapImportAccountsApiArg>({
      query: (queryArg) => ({
        url: `/imports/${encodeURIComponent(String(queryArg.importId))}/accounts`,
        method: 'PUT',
        body: queryArg.accountMapping,
      }),
    }),
    startImport: build.mutation<StartImportApiResponse, StartImportApiArg>({
      query: (queryArg) => ({
        url: `/imports/${encodeURIComponent(String(queryArg.importId))}/start`,
        method: 'POST',
      }),
    }),
    undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
      query: (queryArg) => ({
        url: `/imports/${encodeURIComponent(String(queryArg.importId))}/undo`,
        method: 'POST',
      }),
    }),
    listInstitutions: build.query<ListInstitutionsApiResponse, ListInstitutionsApiArg>({
      query: (queryArg) => ({
        url: `/institutions`,
        params: {
          query: queryArg.query,
          kind: queryArg.kind,
        },
      }),
    }),
    getInstitution: build.query<GetInstitutionApiResponse, GetInstitutionApiArg>({
      query: (queryArg) => ({
        url: `/institutions/${encodeURIComponent(String(queryArg.institutionId))}`,
      }),
    }),
    acceptMerge: build.mutation<AcceptMergeApiResponse, AcceptMergeApiArg>({
      query: (queryArg) => ({
        url: `/merges/accept`,
        method: 'POST',
        body: queryArg.mergeDecision,
      }),
    }),
    dismissMerge: build.mutation<DismissMergeApiResponse, DismissMergeApiArg>({
      query: (queryArg) => ({
        url: `/merges/dismiss`,
        method: 'POST',
        body: queryArg.mergeDecision,
      }),
    }),
    updateNotificationPreferences: build.mutation<
      UpdateNotificationPreferencesApiResponse,
      UpdateNotificationPreferencesApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/preferences`,
        method: 'PATCH',
        body: queryArg.notificationPreferencesUpdate,
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.markReadRequest,
      }),
    }),
    registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
      query: (queryArg) => ({
        url: `/notifications/push-token`,
        method: 'PUT',
        body: queryArg.pushTokenRequest,
      }),
    }),
    listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
      query: () => ({ url: `/offers` }),
    }),
    readReceipt: build.mutation<ReadReceiptApiResponse, ReadReceiptApiArg>({
      query: (queryArg) => ({
        url: `/receipts/read`,
        method: 'POST',
        body: queryArg.bodyReadReceipt,
      }),
    }),
    listRules: build.query<ListRulesApiResponse, ListRulesApiArg>({
      query: () => ({ url: `/rules` }),
    }),
    updateRule: build.mutation<UpdateRuleApiResponse, UpdateRuleApiArg>({
      query: (queryArg) => ({
        url: `/rules/${encodeURIComponent(String(queryArg.ruleId))}`,
        method: 'PATCH',
        body: queryArg.ruleUpdate,
      }),
    }),
    deleteRule: build.mutation<DeleteRuleApiResponse, DeleteRuleApiArg>({
      query: (queryArg) => ({
        url: `/rules/${encodeURIComponent(String(queryArg.ruleId))}`,
        method: 'DELETE',
      }),
    }),
    listTickets: build.query<ListTicketsApiResponse, ListTicketsApiArg>({
      query: () => ({ url: `/support/tickets` }),
    }),
    createTicket: build.mutation<CreateTicketApiResponse, CreateTicketApiArg>({
      query: (queryArg) => ({
        url: `/support/tickets`,
        method: 'POST',
        body: queryArg.ticketCreate,
      }),
    }),
    createTicketMessage: build.mutation<CreateTicketMessageApiResponse, CreateTicketMessageApiArg>({
      query: (queryArg) => ({
        url: `/support/tickets/${encodeURIComponent(String(queryArg.ticketId))}/messages`,
        method: 'POST',
        body: queryArg.ticketMessageCreate,
      }),
    }),
    getChanges: build.query<GetChangesApiResponse, GetChangesApiArg>({
      query: (queryArg) => ({
        url: `/sync`,
        params: {
          since: queryArg.since,
        },
      }),
    }),
    createTransaction: build.mutation<CreateTransactionApiResponse, CreateTransactionApiArg>({
      query: (queryArg) => ({
        url: `/transactions`,
        method: 'POST',
        body: queryArg.transactionCreate,
      }),
    }),
    updateTransaction: build.mutation<UpdateTransactionApiResponse, UpdateTransactionApiArg>({
      query: (queryArg) => ({
        url: `/transactions/${encodeURIComponent(String(queryArg.transactionId))}`,
        method: 'PATCH',
        body: queryArg.transactionUpdate,
      }),
    }),
    deleteTransaction: build.mutation<DeleteTransactionApiResponse, DeleteTransactionApiArg>({
      query: (queryArg) => ({
        url: `/transactions/${encodeURIComponent(String(queryArg.transactionId))}`,
        method: 'DELETE',
      }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.profileUpdate }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.passwordChangeRequest,
      }),
    }),
    requestEmailVerification: build.mutation<
      RequestEmailVerificationApiResponse,
      RequestEmailVerificationApiArg
    >({
      query: () => ({ url: `/me/email/verification`, method: 'POST' }),
    }),
    requestEmailChange: build.mutation<RequestEmailChangeApiResponse, RequestEmailChangeApiArg>({
      query: (queryArg) => ({
        url: `/me/email/change`,
        method: 'POST',
        body: queryArg.emailChangeRequest,
      }),
    }),
    confirmEmail: build.mutation<ConfirmEmailApiResponse, ConfirmEmailApiArg>({
      query: (queryArg) => ({
        url: `/me/email/confirmation`,
        method: 'POST',
        body: queryArg.emailConfirmation,
      }),
    }),
    deleteUser: build.mutation<DeleteUserApiResponse, DeleteUserApiArg>({
      query: (queryArg) => ({
        url: `/me/deletion`,
        method: 'POST',
        body: queryArg.accountDeletionRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type CreateAccountApiResponse = /** status 201 Successful Response */ AccountResponse;
export type CreateAccountApiArg = {
  accountCreate: AccountCreate;
};
export type RenameAccountApiResponse = unknown;
export type RenameAccountApiArg = {
  accountId: string;
  accountUpdate: AccountUpdate;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountId: string;
};
export type SetAccountBalanceApiResponse = unknown;
export type SetAccountBalanceApiArg = {
  accountId: string;
  balanceUpdate: BalanceUpdate;
};
export type SignUpApiResponse = /** status 201 Successful Response */ TokenResponse;
export type SignUpApiArg = {
  signupRequest: SignupRequestWrite;
};
export type LogInApiResponse = /** status 200 Successful Response */ TokenResponse;
export type LogInApiArg = {
  loginRequest: LoginRequestWrite;
};
export type RenewTokenApiResponse = /** status 200 Successful Response */ TokenResponse;
export type RenewTokenApiArg = void;
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ResetPasswordApiResponse = /** status 200 Successful Response */ TokenResponse;
export type ResetPasswordApiArg = {
  passwordResetConfirmation: PasswordResetConfirmationWrite;
};
export type GetAssetHistoryApiResponse = /** status 200 Successful Response */ AssetHistoryResponse;
export type GetAssetHistoryApiArg = {
  groupId?: string | null;
};
export type SubmitPurchaseApiResponse = /** status 200 Successful Response */ SubscriptionResponse;
export type SubmitPurchaseApiArg = {
  purchaseSubmission: PurchaseSubmission;
};
export type ChooseActiveConnectionsApiResponse = unknown;
export type ChooseActiveConnectionsApiArg = {
  connectionChoice: ConnectionChoice;
};
export type ListBudgetSuggestionsApiResponse =
  /** status 200 Successful Response */ BudgetSuggestion[];
export type ListBudgetSuggestionsApiArg = void;
export type SetBudgetLimitsApiResponse = unknown;
export type SetBudgetLimitsApiArg = {
  month: string;
  budgetUpdate: BudgetUpdate;
};
export type CreateCategoryApiResponse = /** status 201 Successful Response */ CategoryResponse;
export type CreateCategoryApiArg = {
  categoryCreate: CategoryCreate;
};
export type RenameCategoryApiResponse = /** status 200 Successful Response */ CategoryResponse;
export type RenameCategoryApiArg = {
  categoryId: string;
  categoryUpdate: CategoryUpdate;
};
export type DeleteCategoryApiResponse = unknown;
export type DeleteCategoryApiArg = {
  categoryId: string;
  destinationId: string;
};
export type CreateConnectionApiResponse = /** status 201 Successful Response */ ConnectionResponse;
export type CreateConnectionApiArg = {
  connectionCreate: ConnectionCreateWrite;
};
export type RefreshConnectionApiResponse = /** status 202 Successful Response */ ConnectionResponse;
export type RefreshConnectionApiArg = {
  connectionId: string;
};
export type RelinkConnectionApiResponse = /** status 202 Successful Response */ ConnectionResponse;
export type RelinkConnectionApiArg = {
  connectionId: string;
  credentials: CredentialsWrite;
};
export type DeleteConnectionApiResponse = unknown;
export type DeleteConnectionApiArg = {
  connectionId: string;
  deletesHistory?: boolean;
};
export type ExportTransactionsApiResponse = /** status 200 Successful Response */ string;
export type ExportTransactionsApiArg = void;
export type ExportRecordsApiResponse = /** status 200 Successful Response */ any;
export type ExportRecordsApiArg = void;
export type ListGeneralLedgerLinksApiResponse =
  /** status 200 Successful Response */ GeneralLedgerLinkResponse[];
export type ListGeneralLedgerLinksApiArg = {
  generalLedgerLogin: GeneralLedgerLoginWrite;
};
export type CopyGeneralLedgerLinksApiResponse =
  /** status 200 Successful Response */ LinkCopyResult[];
export type CopyGeneralLedgerLinksApiArg = {
  linkCopyRequest: LinkCopyRequestWrite;
};
export type CreateSavingsGoalApiResponse =
  /** status 201 Successful Response */ SavingsGoalResponse;
export type CreateSavingsGoalApiArg = {
  savingsGoalInput: SavingsGoalInput;
};
export type UpdateSavingsGoalApiResponse = unknown;
export type UpdateSavingsGoalApiArg = {
  goalId: string;
  savingsGoalInput: SavingsGoalInput;
};
export type DeleteSavingsGoalApiResponse = unknown;
export type DeleteSavingsGoalApiArg = {
  goalId: string;
};
export type ListGoalContributionsApiResponse =
  /** status 200 Successful Response */ ContributionResponse[];
export type ListGoalContributionsApiArg = {
  goalId: string;
};
export type CreateGoalContributionApiResponse =
  /** status 201 Successful Response */ ContributionResponse;
export type CreateGoalContributionApiArg = {
  goalId: string;
  contributionCreate: ContributionCreate;
};
export type DeleteGoalContributionApiResponse = unknown;
export type DeleteGoalContributionApiArg = {
  goalId: string;
  contributionId: string;
};
export type CreateGroupApiResponse = /** status 201 Successful Response */ GroupResponse;
export type CreateGroupApiArg = {
  groupCreate: GroupCreate;
};
export type UpdateGroupApiResponse = /** status 200 Successful Response */ GroupResponse;
export type UpdateGroupApiArg = {
  groupId: string;
  groupUpdate: GroupUpdate;
};
export type DeleteGroupApiResponse = unknown;
export type DeleteGroupApiArg = {
  groupId: string;
};
export type ListImportsApiResponse = /** status 200 Successful Response */ ImportResponse[];
export type ListImportsApiArg = void;
export type PreviewImportApiResponse = /** status 201 Successful Response */ ImportPreviewResponse;
export type PreviewImportApiArg = {
  bodyPreviewImport: BodyPreviewImport;
};
export type GetImportApiResponse = /** status 200 Successful Response */ ImportResponse;
export type GetImportApiArg = {
  importId: string;
};
export type MapImportAccountsApiResponse =
  /** status 200 Successful Response */ ImportPreviewResponse;
export type MapImportAccountsApiArg = {
  importId: string;
  accountMapping: AccountMapping;
};
export type StartImportApiResponse = /** status 202 Successful Response */ ImportResponse;
export type StartImportApiArg = {
  importId: string;
};
export type UndoImportApiResponse = /** status 200 Successful Response */ ImportResponse;
export type UndoImportApiArg = {
  importId: string;
};
export type ListInstitutionsApiResponse =
  /** status 200 Successful Response */ InstitutionListResponse;
export type ListInstitutionsApiArg = {
  query?: string;
  kind?: InstitutionKind | null;
};
export type GetInstitutionApiResponse = /** status 200 Successful Response */ InstitutionResponse;
export type GetInstitutionApiArg = {
  institutionId: string;
};
export type AcceptMergeApiResponse = /** status 200 Successful Response */ TransactionResponse;
export type AcceptMergeApiArg = {
  mergeDecision: MergeDecision;
};
export type DismissMergeApiResponse = /** status 200 Successful Response */ TransactionResponse;
export type DismissMergeApiArg = {
  mergeDecision: MergeDecision;
};
export type UpdateNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferencesResponse;
export type UpdateNotificationPreferencesApiArg = {
  notificationPreferencesUpdate: NotificationPreferencesUpdate;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  markReadRequest: MarkReadRequest;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRequest: PushTokenRequest;
};
export type ListOffersApiResponse = /** status 200 Successful Response */ OfferResponse[];
export type ListOffersApiArg = void;
export type ReadReceiptApiResponse = /** status 200 Successful Response */ ReceiptResponse;
export type ReadReceiptApiArg = {
  bodyReadReceipt: BodyReadReceipt;
};
export type ListRulesApiResponse = /** status 200 Successful Response */ RuleResponse[];
export type ListRulesApiArg = void;
export type UpdateRuleApiResponse = /** status 200 Successful Response */ RuleResponse;
export type UpdateRuleApiArg = {
  ruleId: string;
  ruleUpdate: RuleUpdate;
};
export type DeleteRuleApiResponse = unknown;
export type DeleteRuleApiArg = {
  ruleId: string;
};
export type ListTicketsApiResponse = /** status 200 Successful Response */ TicketResponse[];
export type ListTicketsApiArg = void;
export type CreateTicketApiResponse = /** status 201 Successful Response */ TicketResponse;
export type CreateTicketApiArg = {
  ticketCreate: TicketCreate;
};
export type CreateTicketMessageApiResponse = /** status 201 Successful Response */ TicketResponse;
export type CreateTicketMessageApiArg = {
  ticketId: string;
  ticketMessageCreate: TicketMessageCreate;
};
export type GetChangesApiResponse = /** status 200 Successful Response */ SyncResponse;
export type GetChangesApiArg = {
  since?: string | null;
};
export type CreateTransactionApiResponse =
  /** status 201 Successful Response */ TransactionResponse;
export type CreateTransactionApiArg = {
  transactionCreate: TransactionCreate;
};
export type UpdateTransactionApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type UpdateTransactionApiArg = {
  transactionId: string;
  transactionUpdate: TransactionUpdate;
};
export type DeleteTransactionApiResponse = unknown;
export type DeleteTransactionApiArg = {
  transactionId: string;
};
export type UpdateProfileApiResponse = /** status 200 Successful Response */ UserResponse;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeRequest: PasswordChangeRequestWrite;
};
export type RequestEmailVerificationApiResponse = unknown;
export type RequestEmailVerificationApiArg = void;
export type RequestEmailChangeApiResponse = unknown;
export type RequestEmailChangeApiArg = {
  emailChangeRequest: EmailChangeRequestWrite;
};
export type ConfirmEmailApiResponse = /** status 200 Successful Response */ UserResponse;
export type ConfirmEmailApiArg = {
  emailConfirmation: EmailConfirmation;
};
export type DeleteUserApiResponse = unknown;
export type DeleteUserApiArg = {
  accountDeletionRequest: AccountDeletionRequestWrite;
};
export type AccountType = 'deposit' | 'card' | 'emoney' | 'points' | 'cash' | 'securities';
export type AccountResponse = {
  id: string;
  connectionId: string | null;
  institutionId: string | null;
  institutionName: string | null;
  name: string;
  type: AccountType;
  isWallet: boolean;
  balanceJpy: number;
  balanceDate: string;
  reconciledAt: string | null;
  groupIds: string[];
};
export type ErrorResponse = {
  code: string;
  message: string;
  details: {
    [key: string]: string | number;
  };
};
export type AccountCreate = {
  name: string;
  type: AccountType;
  institutionId?: string | null;
  balanceJpy?: number | null;
  date?: string | null;
};
export type AccountUpdate = {
  name: string;
};
export type BalanceUpdate = {
  balanceJpy: number;
  date: string;
  isShortfallSpending?: boolean;
};
export type TokenResponse = {
  token: string;
};
export type Language = 'ja' | 'en';
export type SignupRequest = {
  email: string;
  termsConsent: true;
  aggregationConsent: true;
  bankDataConsent: true;
  language?: Language;
};
export type SignupRequestWrite = {
  email: string;
  password: string;
  termsConsent: true;
  aggregationConsent: true;
  bankDataConsent: true;
  language?: Language;
};
export type LoginRequest = {
  email: string;
};
export type LoginRequestWrite = {
  email: string;
  password: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordResetConfirmation = {
  email: string;
  code: string;
};
export type PasswordResetConfirmationWrite = {
  email: string;
  code: string;
  newPassword: string;
};
export type AssetSnapshot = {
  date: string;
  totalJpy: number;
  byType: {
    [key: string]: number;
  } | null;
};
export type AssetHistoryResponse = {
  snapshots: AssetSnapshot[];
};
export type SubscriptionStatus = 'active' | 'grace' | 'expired';
export type SubscriptionResponse = {
  productId: string;
  status: SubscriptionStatus;
  expiresAt: string;
};
export type PurchaseSubmission = {
  purchaseToken: string;
};
export type ConnectionChoice = {
  connectionIds: string[];
};
export type SuggestionSource = 'peers' | 'national' | 'own_history';
export type BudgetSuggestion = {
  categoryId: string;
  suggestedJpy: number;
  source: SuggestionSource;
};
export type BudgetLimit = {
  categoryId: string;
  limitJpy: number;
};
export type BudgetUpdate = {
  limits: BudgetLimit[];
};
export type CategoryResponse = {
  id: string;
  name: string;
  nameEn: string | null;
  parentId: string | null;
  isIncome: boolean;
  userDefined: boolean;
};
export type CategoryCreate = {
  name: string;
  parentId?: string | null;
  isIncome?: boolean;
};
export type CategoryUpdate = {
  name: string;
};
export type ConnectionStatus = 'ok' | 'syncing' | 'login_error' | 'maintenance' | 'disabled';
export type ConnectionResponse = {
  id: string;
  institutionId: string;
  institutionName: string;
  status: ConnectionStatus;
  lastSyncAt: string | null;
  nextSyncAt: string | null;
  credentialRef: string;
};
export type ConnectionCreate = {
  institutionId: string;
};
export type ConnectionCreateWrite = {
  loginId: string;
  password: string;
  institutionId: string;
};
export type Credentials = {};
export type CredentialsWrite = {
  loginId: string;
  password: string;
};
export type GeneralLedgerAccountResponse = {
  name: string;
  balanceJpy: number;
};
export type GeneralLedgerLinkResponse = {
  id: string;
  institutionId: string;
  institutionName: string;
  accounts: GeneralLedgerAccountResponse[];
};
export type GeneralLedgerLogin = {
  email: string;
};
export type GeneralLedgerLoginWrite = {
  email: string;
  password: string;
};
export type CopyOutcome = 'copied' | 'already_linked' | 'over_limit' | 'unavailable';
export type LinkCopyResult = {
  linkId: string;
  outcome: CopyOutcome;
  connectionId: string | null;
};
export type LinkCopyRequest = {
  email: string;
  linkIds: string[];
};
export type LinkCopyRequestWrite = {
  email: string;
  password: string;
  linkIds: string[];
};
export type SavingsGoalResponse = {
  id: string;
  name: string;
  targetJpy: number;
  monthlyJpy: number;
  accountId: string | null;
  contributedJpy: number;
};
export type SavingsGoalInput = {
  name: string;
  targetJpy: number;
  monthlyJpy: number;
  accountId?: string | null;
};
export type ContributionResponse = {
  id: string;
  date: string;
  amountJpy: number;
};
export type ContributionCreate = {
  date: string;
  amountJpy: number;
};
export type GroupResponse = {
  id: string;
  name: string;
  isLocked: boolean;
};
export type GroupCreate = {
  name: string;
  accountIds?: string[];
};
export type GroupUpdate = {
  name?: string | null;
  accountIds?: string[] | null;
};
export type ImportStatus = 'preview' | 'running' | 'completed' | 'failed' | 'undone';
export type ImportAccountResponse = {
  name: string;
  type: AccountType;
  accountId: string | null;
  rowCount: number;
  balanceJpy: number | null;
  balanceDate: string | null;
};
export type ImportResponse = {
  id: string;
  status: ImportStatus;
  formatId: string;
  formatName: string;
  accounts: ImportAccountResponse[];
  startDate: string | null;
  endDate: string | null;
  newCount: number;
  duplicateCount: number;
  unreadableCount: number;
  hiddenCount: number;
  inflowJpy: number;
  outflowJpy: number;
  processedCount: number;
  keptCount: number;
  errorCode: string | null;
  createdAt: string;
};
export type UnreadableCause = 'date' | 'amount' | 'direction' | 'column_count';
export type UnreadableRowResponse = {
  lineNumber: number;
  cause: UnreadableCause;
};
export type SampleRowResponse = {
  date: string;
  amountJpy: number;
  payee: string;
};
export type ImportPreviewResponse = {
  id: string;
  status: ImportStatus;
  formatId: string;
  formatName: string;
  accounts: ImportAccountResponse[];
  startDate: string | null;
  endDate: string | null;
  newCount: number;
  duplicateCount: number;
  unreadableCount: number;
  hiddenCount: number;
  inflowJpy: number;
  outflowJpy: number;
  processedCount: number;
  keptCount: number;
  errorCode: string | null;
  createdAt: string;
  isYearInferred: boolean;
  unreadableRows: UnreadableRowResponse[];
  sampleRows: SampleRowResponse[];
};
export type BodyPreviewImport = {
  file: Blob;
  accountId?: string | null;
  institutionId?: string | null;
  latestYear?: number | null;
};
export type AccountMapping = {
  accountIds: (string | null)[];
};
export type InstitutionKind = 'bank' | 'card' | 'emoney' | 'points' | 'mobile' | 'securities';
export type InstitutionResponse = {
  id: string;
  name: string;
  kind: InstitutionKind;
  code: string | null;
  isPopular: boolean;
  isPartner: boolean;
  isLinkable: boolean;
};
export type InstitutionListResponse = {
  institutions: InstitutionResponse[];
  directorySize: number;
};
export type TransactionSource = 'sync' | 'manual' | 'receipt' | 'import' | 'derived';
export type TransactionKind = 'expense' | 'income' | 'transfer' | 'adjustment';
export type TransactionResponse = {
  id: string;
  accountId: string;
  date: string;
  amountJpy: number;
  payee: string;
  payeeKey: string;
  merchantName: string | null;
  categoryId: string;
  memo: string;
  source: TransactionSource;
  kind: TransactionKind;
  excluded: boolean;
  transferAccountId: string | null;
  transferPeerId: string | null;
  mergeCandidateId: string | null;
  createdAt: string;
};
export type MergeDecision = {
  transactionId: string;
  entryId: string;
};
export type NotificationPreferencesResponse = {
  pushNewTx: boolean;
  alertEmailOn: boolean;
  alertThresholdJpy: number;
  budgetAlertOn: boolean;
  monthlySummaryOn: boolean;
  reminderTime: string | null;
};
export type NotificationPreferencesUpdate = {
  pushNewTx?: boolean;
  alertEmailOn?: boolean;
  alertThresholdJpy?: number;
  budgetAlertOn?: boolean;
  monthlySummaryOn?: boolean;
  reminderTime?: string | null;
};
export type MarkReadRequest = {
  newestId: string;
};
export type PushPlatform = 'ios' | 'android';
export type PushTokenRequest = {
  platform: PushPlatform;
  token: string;
};
export type OfferKind = 'offer' | 'campaign';
export type OfferResponse = {
  id: string;
  kind: OfferKind;
  title: string;
  body: string;
  englishTitle: string | null;
  englishBody: string | null;
  linkUrl: string | null;
  startsAt: string;
  endsAt: string;
  targetTags: string[];
};
export type ReceiptResponse = {
  totalJpy: number | null;
  date: string | null;
  merchantName: string | null;
  isLowConfidence: boolean;
  suggestedCategoryId: string | null;
};
export type BodyReadReceipt = {
  file: Blob;
};
export type RuleResponse = {
  id: string;
  payee: string;
  payeeKey: string;
  isInflow: boolean;
  categoryId: string;
  isTransfer: boolean;
  transferAccountId: string | null;
  updatedAt: string;
};
export type RuleUpdate = {
  categoryId: string;
  applyToPayee?: boolean;
};
export type TicketStatus = 'open' | 'answered';
export type TicketMessageResponse = {
  id: string;
  isFromStaff: boolean;
  body: string;
  createdAt: string;
};
export type TicketResponse = {
  id: string;
  subject: string;
  status: TicketStatus;
  createdAt: string;
  messages: TicketMessageResponse[];
};
export type TicketCreate = {
  subject: string;
  body: string;
};
export type TicketMessageCreate = {
  body: string;
};
export type Plan = 'free' | 'premium';
export type AgeBand = 'under_30' | '30s' | '40s' | '50s' | '60s' | '70_plus';
export type BusinessDayShift = 'none' | 'previous' | 'next';
export type UserResponse = {
  id: string;
  email: string;
  isEmailVerified: boolean;
  createdAt: string;
  plan: Plan;
  premiumUntil: string | null;
  consentVersion: string;
  bankDataConsent: boolean;
  language: Language;
  householdSize: number | null;
  ageBand: AgeBand | null;
  monthStartDay: number;
  monthStartShift: BusinessDayShift;
};
export type Capabilities = {
  canLinkInstitutions: boolean;
  canCopyLinks: boolean;
  canVerifyPurchases: boolean;
};
export type BudgetResponse = {
  id: string;
  categoryId: string;
  month: string;
  limitJpy: number;
};
export type NotificationKind =
  | 'new_transactions'
  | 'login_error'
  | 'budget_warning'
  | 'budget_reached'
  | 'monthly_summary'
  | 'support_reply';
export type NotificationResponse = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  transactionId: string | null;
  ticketId: string | null;
  createdAt: string;
  readAt: string | null;
};
export type Snapshot = {
  user: UserResponse;
  capabilities: Capabilities;
  subscription: SubscriptionResponse | null;
  connections: ConnectionResponse[];
  isConnectionChoicePending: boolean;
  accounts: AccountResponse[];
  categories: CategoryResponse[];
  groups: GroupResponse[];
  budgets: BudgetResponse[];
  savingsGoals: SavingsGoalResponse[];
  notificationPreferences: NotificationPreferencesResponse;
  notifications: NotificationResponse[];
};
export type SyncResponse = {
  cursor: string;
  isReset: boolean;
  remainingCount: number;
  historyStartDate: string | null;
  transactions: TransactionResponse[];
  deletedTransactionIds: string[];
  snapshot: Snapshot | null;
};
export type TransactionCreate = {
  id: string;
  accountId: string;
  date: string;
  amountJpy: number;
  kind: 'expense' | 'income' | 'transfer';
  categoryId: string;
  payee?: string;
  memo?: string;
  source?: 'manual' | 'receipt';
  transferAccountId?: string | null;
};
export type TransactionUpdate = {
  categoryId?: string | null;
  applyToPayee?: boolean;
  memo?: string | null;
  excluded?: boolean | null;
  kind?: ('expense' | 'income' | 'transfer') | null;
  transferAccountId?: string | null;
  accountId?: string | null;
  date?: string | null;
  amountJpy?: number | null;
  payee?: string | null;
};
export type ProfileUpdate = {
  language?: Language | null;
  householdSize?: number | null;
  ageBand?: AgeBand | null;
  monthStartDay?: number | null;
  monthStartShift?: BusinessDayShift | null;
  bankDataConsent?: boolean | null;
};
export type PasswordChangeRequest = {};
export type PasswordChangeRequestWrite = {
  currentPassword: string;
  newPassword: string;
};
export type EmailChangeRequest = {
  newEmail: string;
};
export type EmailChangeRequestWrite = {
  newEmail: string;
  password: string;
};
export type EmailConfirmation = {
  code: string;
};
export type AccountDeletionRequest = {};
export type AccountDeletionRequestWrite = {
  password: string;
};
export const {
  useCreateAccountMutation,
  useRenameAccountMutation,
  useDeleteAccountMutation,
  useSetAccountBalanceMutation,
  useSignUpMutation,
  useLogInMutation,
  useRenewTokenMutation,
  useLogOutMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetAssetHistoryQuery,
  useLazyGetAssetHistoryQuery,
  useSubmitPurchaseMutation,
  useChooseActiveConnectionsMutation,
  useListBudgetSuggestionsQuery,
  useLazyListBudgetSuggestionsQuery,
  useSetBudgetLimitsMutation,
  useCreateCategoryMutation,
  useRenameCategoryMutation,
  useDeleteCategoryMutation,
  useCreateConnectionMutation,
  useRefreshConnectionMutation,
  useRelinkConnectionMutation,
  useDeleteConnectionMutation,
  useExportTransactionsQuery,
  useLazyExportTransactionsQuery,
  useExportRecordsQuery,
  useLazyExportRecordsQuery,
  useListGeneralLedgerLinksMutation,
  useCopyGeneralLedgerLinksMutation,
  useCreateSavingsGoalMutation,
  useUpdateSavingsGoalMutation,
  useDeleteSavingsGoalMutation,
  useListGoalContributionsQuery,
  useLazyListGoalContributionsQuery,
  useCreateGoalContributionMutation,
  useDeleteGoalContributionMutation,
  useCreateGroupMutation,
  useUpdateGroupMutation,
  useDeleteGroupMutation,
  useListImportsQuery,
  useLazyListImportsQuery,
  usePreviewImportMutation,
  useGetImportQuery,
  useLazyGetImportQuery,
  useMapImportAccountsMutation,
  useStartImportMutation,
  useUndoImportMutation,
  useListInstitutionsQuery,
  useLazyListInstitutionsQuery,
  useGetInstitutionQuery,
  useLazyGetInstitutionQuery,
  useAcceptMergeMutation,
  useDismissMergeMutation,
  useUpdateNotificationPreferencesMutation,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
  useListOffersQuery,
  useLazyListOffersQuery,
  useReadReceiptMutation,
  useListRulesQuery,
  useLazyListRulesQuery,
  useUpdateRuleMutation,
  useDeleteRuleMutation,
  useListTicketsQuery,
  useLazyListTicketsQuery,
  useCreateTicketMutation,
  useCreateTicketMessageMutation,
  useGetChangesQuery,
  useLazyGetChangesQuery,
  useCreateTransactionMutation,
  useUpdateTransactionMutation,
  useDeleteTransactionMutation,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useRequestEmailVerificationMutation,
  useRequestEmailChangeMutation,
  useConfirmEmailMutation,
  useDeleteUserMutation,
} = injectedRtkApi;
