import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'System',
  'Catalog',
  'Auth',
  'Profile',
  'Notification',
  'Wallet',
  'Loan',
  'Quote',
  'Guest',
  'GuestResult',
  'LoanKeyFacts',
  'Partner',
  'NotificationPreference',
  'Event',
  'Statement',
  'Ticket',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/v1/health` }),
        providesTags: ['System'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/v1/readiness` }),
        providesTags: ['System'],
      }),
      getCatalog: build.query<GetCatalogApiResponse, GetCatalogApiArg>({
        query: () => ({ url: `/v1/catalog` }),
        providesTags: ['Catalog'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/v1/one-time-codes`,
          method: 'POST',
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/v1/verifications`,
          method: 'POST',
          body: queryArg.verificationRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({
          url: `/v1/users`,
          method: 'POST',
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      createSession: build.mutation<
        CreateSessionApiResponse,
        CreateSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sessions`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/v1/session`, method: 'DELETE' }),
        invalidatesTags: ['Auth'],
      }),
      unlockSession: build.mutation<
        UnlockSessionApiResponse,
        UnlockSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/session/unlock`,
          method: 'POST',
          body: queryArg.credential,
        }),
        invalidatesTags: ['Auth'],
      }),
      resetPin: build.mutation<ResetPinApiResponse, ResetPinApiArg>({
        query: (queryArg) => ({
          url: `/v1/pin-resets`,
          method: 'POST',
          body: queryArg.pinResetRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/profile`,
          method: 'PATCH',
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ['Profile', 'Notification'],
      }),
      changePin: build.mutation<ChangePinApiResponse, ChangePinApiArg>({
        query: (queryArg) => ({
          url: `/v1/pin`,
          method: 'PUT',
          body: queryArg.pinChange,
        }),
        invalidatesTags: ['Profile'],
      }),
      createBiometricKey: build.mutation<
        CreateBiometricKeyApiResponse,
        CreateBiometricKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/biometric-key`,
          method: 'POST',
          body: queryArg.pinAuthorization,
        }),
        invalidatesTags: ['Profile'],
      }),
      deleteBiometricKey: build.mutation<
        DeleteBiometricKeyApiResponse,
        DeleteBiometricKeyApiArg
      >({
        query: () => ({ url: `/v1/biometric-key`, method: 'DELETE' }),
        invalidatesTags: ['Profile'],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/v1/devices` }),
        providesTags: ['Profile'],
      }),
      renameDevice: build.mutation<RenameDeviceApiResponse, RenameDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/devices/${encodeURIComponent(String(queryArg.id))}`,
            method: 'PATCH',
            body: queryArg.deviceUpdate,
          }),
          invalidatesTags: ['Profile'],
        }
      ),
      removeDevice: build.mutation<RemoveDeviceApiResponse, RemoveDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/devices/${encodeURIComponent(String(queryArg.id))}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['Profile'],
        }
      ),
      getFeesAndLimits: build.query<
        GetFeesAndLimitsApiResponse,
        GetFeesAndLimitsApiArg
      >({
        query: () => ({ url: `/v1/fees-and-limits` }),
        providesTags: ['Wallet'],
      }),
      getDeletionStatus: build.query<
        GetDeletionStatusApiResponse,
        GetDeletionStatusApiArg
      >({
        query: () => ({ url: `/v1/account-deletion` }),
        providesTags: ['Wallet', 'Loan'],
      }),
      requestDeletion: build.mutation<
        RequestDeletionApiResponse,
        RequestDeletionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/account-deletion`,
          method: 'POST',
          body: queryArg.pinAuthorization,
        }),
        invalidatesTags: ['Wallet'],
      }),
      cancelDeletion: build.mutation<
        CancelDeletionApiResponse,
        CancelDeletionApiArg
      >({
        query: () => ({ url: `/v1/account-deletion`, method: 'DELETE' }),
        invalidatesTags: ['Wallet'],
      }),
      getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
        query: () => ({ url: `/v1/home` }),
        providesTags: ['Wallet', 'Notification'],
      }),
      lookupRecipient: build.mutation<
        LookupRecipientApiResponse,
        LookupRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/recipient-lookups`,
          method: 'POST',
          body: queryArg.paymentTarget,
        }),
        invalidatesTags: ['Quote'],
      }),
      createQuote: build.mutation<CreateQuoteApiResponse, CreateQuoteApiArg>({
        query: (queryArg) => ({
          url: `/v1/quotes`,
          method: 'POST',
          body: queryArg.paymentDetails,
        }),
        invalidatesTags: ['Quote'],
      }),
      createPayment: build.mutation<
        CreatePaymentApiResponse,
        CreatePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payments`,
          method: 'POST',
          body: queryArg.paymentSubmission,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Wallet'],
      }),
      getPaymentOrVoidKey: build.mutation<
        GetPaymentOrVoidKeyApiResponse,
        GetPaymentOrVoidKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payment-key-resolutions`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Wallet'],
      }),
      listPaymentRequests: build.query<
        ListPaymentRequestsApiResponse,
        ListPaymentRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            role: queryArg.role,
          },
        }),
        providesTags: ['Wallet'],
      }),
      createPaymentRequest: build.mutation<
        CreatePaymentRequestApiResponse,
        CreatePaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/requests`,
          method: 'POST',
          body: queryArg.paymentRequestDraft,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Wallet'],
      }),
      getPaymentRequest: build.query<
        GetPaymentRequestApiResponse,
        GetPaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/requests/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Wallet'],
      }),
      declinePaymentRequest: build.mutation<
        DeclinePaymentRequestApiResponse,
        DeclinePaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/requests/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: 'POST',
          body: queryArg.paymentRequestDecline,
        }),
        invalidatesTags: ['Wallet'],
      }),
      cancelPaymentRequest: build.mutation<
        CancelPaymentRequestApiResponse,
        CancelPaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/requests/${encodeURIComponent(String(queryArg.id))}/cancellation`,
          method: 'POST',
        }),
        invalidatesTags: ['Wallet'],
      }),
      getCashOutStatus: build.query<
        GetCashOutStatusApiResponse,
        GetCashOutStatusApiArg
      >({
        query: () => ({ url: `/v1/cash-out` }),
        providesTags: ['Wallet'],
      }),
      cancelCashOut: build.mutation<
        CancelCashOutApiResponse,
        CancelCashOutApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/cash-outs/${encodeURIComponent(String(queryArg.id))}/cancellation`,
          method: 'POST',
        }),
        invalidatesTags: ['Wallet'],
      }),
      listBundles: build.query<ListBundlesApiResponse, ListBundlesApiArg>({
        query: () => ({ url: `/v1/bundles` }),
        providesTags: ['Catalog'],
      }),
      lookupGuestRecipient: build.mutation<
        LookupGuestRecipientApiResponse,
        LookupGuestRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/guest/recipient-lookups`,
          method: 'POST',
          body: queryArg.paymentTarget,
        }),
        invalidatesTags: ['Guest'],
      }),
      createGuestQuote: build.mutation<
        CreateGuestQuoteApiResponse,
        CreateGuestQuoteApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/guest/quotes`,
          method: 'POST',
          body: queryArg.guestOrder,
        }),
        invalidatesTags: ['Guest'],
      }),
      createGuestPurchase: build.mutation<
        CreateGuestPurchaseApiResponse,
        CreateGuestPurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/guest/purchase`,
          method: 'POST',
          body: queryArg.guestSubmission,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Guest'],
      }),
      getGuestPurchase: build.query<
        GetGuestPurchaseApiResponse,
        GetGuestPurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/guest/purchase`,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        providesTags: ['GuestResult'],
      }),
      getGuestPurchaseOrVoidKey: build.mutation<
        GetGuestPurchaseOrVoidKeyApiResponse,
        GetGuestPurchaseOrVoidKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/guest/key-resolutions`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Guest'],
      }),
      resendGuestToken: build.mutation<
        ResendGuestTokenApiResponse,
        ResendGuestTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/guest/purchase/token-sms`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Guest', 'GuestResult'],
      }),
      listSavedRecipients: build.query<
        ListSavedRecipientsApiResponse,
        ListSavedRecipientsApiArg
      >({
        query: () => ({ url: `/v1/saved-recipients` }),
        providesTags: ['Wallet'],
      }),
      saveRecipient: build.mutation<
        SaveRecipientApiResponse,
        SaveRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/saved-recipients`,
          method: 'POST',
          body: queryArg.savedRecipientDraft,
        }),
        invalidatesTags: ['Wallet'],
      }),
      renameSavedRecipient: build.mutation<
        RenameSavedRecipientApiResponse,
        RenameSavedRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/saved-recipients/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.savedRecipientUpdate,
        }),
        invalidatesTags: ['Wallet'],
      }),
      removeSavedRecipient: build.mutation<
        RemoveSavedRecipientApiResponse,
        RemoveSavedRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/saved-recipients/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Wallet'],
      }),
      listTransactions: build.query<
        ListTransactionsApiResponse,
        ListTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/transactions`,
          params: {
            type: queryArg['type'],
            status: queryArg.status,
            from: queryArg['from'],
            to: queryArg.to,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Wallet'],
      }),
      getTransaction: build.query<
        GetTransactionApiResponse,
        GetTransactionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/transactions/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Wallet'],
      }),
      resendToken: build.mutation<ResendTokenApiResponse, ResendTokenApiArg>({
        query: (queryArg) => ({
          url: `/v1/transactions/${encodeURIComponent(String(queryArg.id))}/token-sms`,
          method: 'POST',
        }),
        invalidatesTags: ['Wallet'],
      }),
      getLoanOverview: build.query<
        GetLoanOverviewApiResponse,
        GetLoanOverviewApiArg
      >({
        query: () => ({ url: `/v1/loan-overview` }),
        providesTags: ['Loan', 'Wallet'],
      }),
      getLoanKeyFacts: build.query<
        GetLoanKeyFactsApiResponse,
        GetLoanKeyFactsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/loan-products/${encodeURIComponent(String(queryArg.id))}/key-facts`,
          params: {
            amount: queryArg.amount,
            termMonths: queryArg.termMonths,
          },
        }),
        providesTags: ['LoanKeyFacts'],
      }),
      applyForLoan: build.mutation<ApplyForLoanApiResponse, ApplyForLoanApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/loans`,
            method: 'POST',
            body: queryArg.loanApplication,
          }),
          invalidatesTags: ['Loan'],
        }
      ),
      getLoan: build.query<GetLoanApiResponse, GetLoanApiArg>({
        query: (queryArg) => ({
          url: `/v1/loans/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Loan', 'Wallet'],
      }),
      cancelLoan: build.mutation<CancelLoanApiResponse, CancelLoanApiArg>({
        query: (queryArg) => ({
          url: `/v1/loans/${encodeURIComponent(String(queryArg.id))}/cancellation`,
          method: 'POST',
        }),
        invalidatesTags: ['Loan'],
      }),
      saveStandingOrder: build.mutation<
        SaveStandingOrderApiResponse,
        SaveStandingOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/loans/${encodeURIComponent(String(queryArg.id))}/standing-order`,
          method: 'PUT',
          body: queryArg.standingOrderUpdate,
        }),
        invalidatesTags: ['Loan'],
      }),
      stopStandingOrder: build.mutation<
        StopStandingOrderApiResponse,
        StopStandingOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/loans/${encodeURIComponent(String(queryArg.id))}/standing-order`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Loan'],
      }),
      getPartnerDashboard: build.query<
        GetPartnerDashboardApiResponse,
        GetPartnerDashboardApiArg
      >({
        query: () => ({ url: `/v1/partner-dashboard` }),
        providesTags: ['Partner'],
      }),
      listSponsoredLoans: build.query<
        ListSponsoredLoansApiResponse,
        ListSponsoredLoansApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sponsored-loans`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Partner'],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Notification'],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/notifications/${encodeURIComponent(String(queryArg.id))}/read-mark`,
          method: 'PUT',
        }),
        invalidatesTags: ['Notification'],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/v1/notification-preferences` }),
        providesTags: ['NotificationPreference'],
      }),
      setNotificationPreferences: build.mutation<
        SetNotificationPreferencesApiResponse,
        SetNotificationPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/notification-preferences`,
          method: 'PUT',
          body: queryArg.notificationPreferences,
        }),
        invalidatesTags: ['NotificationPreference'],
      }),
      streamEvents: build.query<StreamEventsApiResponse, StreamEventsApiArg>({
        query: () => ({ url: `/v1/events` }),
        providesTags: ['Event'],
      }),
      getMonthlySummary: build.query<
        GetMonthlySummaryApiResponse,
        GetMonthlySummaryApiArg
      >({
        query: () => ({ url: `/v1/monthly-summary` }),
        providesTags: ['Wallet'],
      }),
      getStatement: build.query<GetStatementApiResponse, GetStatementApiArg>({
        query: (queryArg) => ({
          url: `/v1/statement`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Statement'],
      }),
      downloadStatementCsv: build.query<
        DownloadStatementCsvApiResponse,
        DownloadStatementCsvApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/statement/csv`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Statement'],
      }),
      listTickets: build.query<ListTicketsApiResponse, ListTicketsApiArg>({
        query: (queryArg) => ({
          url: `/v1/tickets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Ticket'],
      }),
      createTicket: build.mutation<CreateTicketApiResponse, CreateTicketApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/tickets`,
            method: 'POST',
            body: queryArg.ticketDraft,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['Ticket'],
        }
      ),
      getTicket: build.query<GetTicketApiResponse, GetTicketApiArg>({
        query: (queryArg) => ({
          url: `/v1/tickets/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Ticket'],
      }),
      replyToTicket: build.mutation<
        ReplyToTicketApiResponse,
        ReplyToTicketApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/tickets/${encodeURIComponent(String(queryArg.id))}/replies`,
          method: 'POST',
          body: queryArg.ticketReply,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Ticket'],
      }),
      downloadAttachment: build.query<
        DownloadAttachmentApiResponse,
        DownloadAttachmentApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/attachments/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Ticket'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type GetCatalogApiResponse = /** status 200 The catalog. */ Catalog;
export type GetCatalogApiArg = void;
export type RequestCodeApiResponse =
  /** status 200 The code was sent. */ CodeDelivery;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 The caller controls the phone number. */ Verification;
export type VerifyCodeApiArg = {
  verificationRequest: VerificationRequest;
};
export type CreateUserApiResponse = /** status 201 The new session. */ Session;
export type CreateUserApiArg = {
  signUpRequest: SignUpRequest;
};
export type CreateSessionApiResponse =
  /** status 201 The new session. */ Session;
export type CreateSessionApiArg = {
  signInRequest: SignInRequest;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type UnlockSessionApiResponse = unknown;
export type UnlockSessionApiArg = {
  credential: Credential;
};
export type ResetPinApiResponse =
  /** status 200 The PIN is replaced. */ PinReset;
export type ResetPinApiArg = {
  pinResetRequest: PinResetRequest;
};
export type UpdateProfileApiResponse = /** status 200 The updated user. */ User;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ChangePinApiResponse = unknown;
export type ChangePinApiArg = {
  pinChange: PinChange;
};
export type CreateBiometricKeyApiResponse =
  /** status 201 The key, which no later response repeats. */ BiometricKey;
export type CreateBiometricKeyApiArg = {
  pinAuthorization: PinAuthorization;
};
export type DeleteBiometricKeyApiResponse = unknown;
export type DeleteBiometricKeyApiArg = void;
export type ListDevicesApiResponse =
  /** status 200 At most 100 devices, most recently seen first. */ TrustedDeviceList;
export type ListDevicesApiArg = void;
export type RenameDeviceApiResponse = unknown;
export type RenameDeviceApiArg = {
  id: string;
  deviceUpdate: DeviceUpdate;
};
export type RemoveDeviceApiResponse = unknown;
export type RemoveDeviceApiArg = {
  id: string;
};
export type GetFeesAndLimitsApiResponse =
  /** status 200 The fees and the limit. */ FeesAndLimits;
export type GetFeesAndLimitsApiArg = void;
export type GetDeletionStatusApiResponse =
  /** status 200 The status. */ DeletionStatus;
export type GetDeletionStatusApiArg = void;
export type RequestDeletionApiResponse = unknown;
export type RequestDeletionApiArg = {
  pinAuthorization: PinAuthorization;
};
export type CancelDeletionApiResponse = unknown;
export type CancelDeletionApiArg = void;
export type GetHomeApiResponse = /** status 200 The Home screen's data. */ Home;
export type GetHomeApiArg = void;
export type LookupRecipientApiResponse =
  /** status 200 The recipient. */ Recipient;
export type LookupRecipientApiArg = {
  paymentTarget: PaymentTarget;
};
export type CreateQuoteApiResponse = /** status 200 The quote. */ Quote;
export type CreateQuoteApiArg = {
  paymentDetails: PaymentDetails;
};
export type CreatePaymentApiResponse =
  /** status 201 The transaction, pending or final. */ Transaction;
export type CreatePaymentApiArg = {
  /** A random UUID, stored by the client before it sends the payment. */
  'Idempotency-Key': string;
  paymentSubmission: PaymentSubmission;
};
export type GetPaymentOrVoidKeyApiResponse =
  /** status 200 The key's final outcome. */ KeyResolution;
export type GetPaymentOrVoidKeyApiArg = {
  /** A random UUID, stored by the client before it sends the payment. */
  'Idempotency-Key': string;
};
export type ListPaymentRequestsApiResponse =
  /** status 200 One page. */ PaymentRequestPage;
export type ListPaymentRequestsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** Rows in the page; 30 by default. */
  limit?: number;
  role: PaymentRequestRole;
};
export type CreatePaymentRequestApiResponse =
  /** status 201 The request. */ PaymentRequest;
export type CreatePaymentRequestApiArg = {
  /** A random UUID, stored by the client before it sends the payment. */
  'Idempotency-Key': string;
  paymentRequestDraft: PaymentRequestDraft;
};
export type GetPaymentRequestApiResponse =
  /** status 200 The request. */ PaymentRequest;
export type GetPaymentRequestApiArg = {
  id: string;
};
export type DeclinePaymentRequestApiResponse =
  /** status 200 The declined request. */ PaymentRequest;
export type DeclinePaymentRequestApiArg = {
  id: string;
  paymentRequestDecline: PaymentRequestDecline;
};
export type CancelPaymentRequestApiResponse =
  /** status 200 The cancelled request. */ PaymentRequest;
export type CancelPaymentRequestApiArg = {
  id: string;
};
export type GetCashOutStatusApiResponse =
  /** status 200 The status. */ CashOutStatus;
export type GetCashOutStatusApiArg = void;
export type CancelCashOutApiResponse =
  /** status 200 The failed transaction. */ Transaction;
export type CancelCashOutApiArg = {
  id: string;
};
export type ListBundlesApiResponse =
  /** status 200 The bundles of both networks. */ BundleList;
export type ListBundlesApiArg = void;
export type LookupGuestRecipientApiResponse =
  /** status 200 The recipient, with a masked name. */ Recipient;
export type LookupGuestRecipientApiArg = {
  paymentTarget: PaymentTarget;
};
export type CreateGuestQuoteApiResponse =
  /** status 200 The quote. */ GuestQuote;
export type CreateGuestQuoteApiArg = {
  guestOrder: GuestOrder;
};
export type CreateGuestPurchaseApiResponse =
  /** status 201 The purchase. */ GuestPurchase;
export type CreateGuestPurchaseApiArg = {
  /** 128 random bits in UUID notation, stored by the client before it sends the purchase. It is also the only credential that reads the result. */
  'Idempotency-Key': string;
  guestSubmission: GuestSubmission;
};
export type GetGuestPurchaseApiResponse =
  /** status 200 The purchase. */ GuestPurchase;
export type GetGuestPurchaseApiArg = {
  /** 128 random bits in UUID notation, stored by the client before it sends the purchase. It is also the only credential that reads the result. */
  'Idempotency-Key': string;
};
export type GetGuestPurchaseOrVoidKeyApiResponse =
  /** status 200 The key's final outcome. */ GuestKeyResolution;
export type GetGuestPurchaseOrVoidKeyApiArg = {
  /** 128 random bits in UUID notation, stored by the client before it sends the purchase. It is also the only credential that reads the result. */
  'Idempotency-Key': string;
};
export type ResendGuestTokenApiResponse =
  /** status 200 The purchase, with its remaining resends. */ GuestPurchase;
export type ResendGuestTokenApiArg = {
  /** 128 random bits in UUID notation, stored by the client before it sends the purchase. It is also the only credential that reads the result. */
  'Idempotency-Key': string;
};
export type ListSavedRecipientsApiResponse =
  /** status 200 All saved recipients, at most 100. */ SavedRecipientList;
export type ListSavedRecipientsApiArg = void;
export type SaveRecipientApiResponse = unknown;
export type SaveRecipientApiArg = {
  savedRecipientDraft: SavedRecipientDraft;
};
export type RenameSavedRecipientApiResponse = unknown;
export type RenameSavedRecipientApiArg = {
  id: string;
  savedRecipientUpdate: SavedRecipientUpdate;
};
export type RemoveSavedRecipientApiResponse = unknown;
export type RemoveSavedRecipientApiArg = {
  id: string;
};
export type ListTransactionsApiResponse =
  /** status 200 One page. */ TransactionPage;
export type ListTransactionsApiArg = {
  type?: TransactionType;
  status?: TransactionStatus;
  /** The first day. */
  from?: string;
  /** The last day. */
  to?: string;
  /** The first four or more characters of a reference, or the start of words of a name. */
  search?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** Rows in the page; 30 by default. */
  limit?: number;
};
export type GetTransactionApiResponse =
  /** status 200 The transaction. */ Transaction;
export type GetTransactionApiArg = {
  id: string;
};
export type ResendTokenApiResponse =
  /** status 200 The transaction, with its remaining resends. */ Transaction;
export type ResendTokenApiArg = {
  id: string;
};
export type GetLoanOverviewApiResponse =
  /** status 200 The products and the caller's loans. */ LoanOverview;
export type GetLoanOverviewApiArg = void;
export type GetLoanKeyFactsApiResponse =
  /** status 200 The key facts. */ LoanKeyFacts;
export type GetLoanKeyFactsApiArg = {
  id: string;
  amount: Amount;
  termMonths: number;
};
export type ApplyForLoanApiResponse =
  /** status 201 The submitted application. */ Loan;
export type ApplyForLoanApiArg = {
  loanApplication: LoanApplication;
};
export type GetLoanApiResponse =
  /** status 200 The application or loan. */ Loan;
export type GetLoanApiArg = {
  id: string;
};
export type CancelLoanApiResponse =
  /** status 200 The cancelled application. */ Loan;
export type CancelLoanApiArg = {
  id: string;
};
export type SaveStandingOrderApiResponse =
  /** status 200 The loan, with its active standing order. */ Loan;
export type SaveStandingOrderApiArg = {
  id: string;
  standingOrderUpdate: StandingOrderUpdate;
};
export type StopStandingOrderApiResponse = /** status 200 The loan. */ Loan;
export type StopStandingOrderApiArg = {
  id: string;
};
export type GetPartnerDashboardApiResponse =
  /** status 200 The totals, the fees and the first page of sponsored loans. */ PartnerDashboard;
export type GetPartnerDashboardApiArg = void;
export type ListSponsoredLoansApiResponse =
  /** status 200 One page. */ SponsoredLoanPage;
export type ListSponsoredLoansApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** Rows in the page; 30 by default. */
  limit?: number;
};
export type ListNotificationsApiResponse =
  /** status 200 One page. */ NotificationPage;
export type ListNotificationsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** Rows in the page; 30 by default. */
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  id: string;
};
export type GetNotificationPreferencesApiResponse =
  /** status 200 The preferences. */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type SetNotificationPreferencesApiResponse = unknown;
export type SetNotificationPreferencesApiArg = {
  notificationPreferences: NotificationPreferences;
};
export type StreamEventsApiResponse = unknown;
export type StreamEventsApiArg = void;
export type GetMonthlySummaryApiResponse =
  /** status 200 The summary. */ MonthlySummary;
export type GetMonthlySummaryApiArg = void;
export type GetStatementApiResponse =
  /** status 200 The statement. */ Statement;
export type GetStatementApiArg = {
  from: string;
  /** Inclusive. */
  to: string;
};
export type DownloadStatementCsvApiResponse =
  /** status 200 UTF-8 with a byte order mark. A body shorter than Content-Length is incomplete. */ string;
export type DownloadStatementCsvApiArg = {
  from: string;
  /** Inclusive. */
  to: string;
};
export type ListTicketsApiResponse = /** status 200 One page. */ TicketPage;
export type ListTicketsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** Rows in the page; 30 by default. */
  limit?: number;
};
export type CreateTicketApiResponse =
  /** status 200 The ticket. */ TicketThread;
export type CreateTicketApiArg = {
  /** A random UUID, stored by the client before it sends the payment. */
  'Idempotency-Key': string;
  ticketDraft: TicketDraft;
};
export type GetTicketApiResponse = /** status 200 The ticket. */ TicketThread;
export type GetTicketApiArg = {
  id: string;
};
export type ReplyToTicketApiResponse =
  /** status 200 The ticket. */ TicketThread;
export type ReplyToTicketApiArg = {
  id: string;
  /** A random UUID, stored by the client before it sends the payment. */
  'Idempotency-Key': string;
  ticketReply: TicketReply;
};
export type DownloadAttachmentApiResponse = /** status 200 The file. */ Blob;
export type DownloadAttachmentApiArg = {
  id: string;
};
export type ErrorCode =
  | 'invalid_request'
  | 'body_too_large'
  | 'not_found'
  | 'rate_limited'
  | 'internal_error'
  | 'session_expired'
  | 'phone_invalid'
  | 'phone_prefix_unsupported'
  | 'code_resend_too_soon'
  | 'code_request_limit'
  | 'code_incorrect'
  | 'code_expired'
  | 'code_attempts_exhausted'
  | 'sms_unavailable'
  | 'verification_expired'
  | 'device_not_trusted'
  | 'account_not_found'
  | 'phone_taken'
  | 'name_invalid'
  | 'name_too_long'
  | 'national_id_invalid'
  | 'national_id_taken'
  | 'national_id_mismatch'
  | 'pin_reset_limit'
  | 'pin_invalid'
  | 'pin_too_simple'
  | 'pin_incorrect'
  | 'account_locked'
  | 'pin_unchanged'
  | 'pin_required'
  | 'biometric_key_rejected'
  | 'device_name_invalid'
  | 'deletion_blocked'
  | 'closing_transfer_unavailable'
  | 'loan_product_unavailable'
  | 'loan_term_invalid'
  | 'loan_terms_changed'
  | 'loan_purpose_invalid'
  | 'business_name_invalid'
  | 'business_sales_invalid'
  | 'tin_invalid'
  | 'loan_application_open'
  | 'loan_installment_late'
  | 'loan_blocked_by_pin_reset'
  | 'loan_already_decided'
  | 'loan_not_active'
  | 'standing_order_day_invalid'
  | 'amount_below_minimum'
  | 'amount_above_maximum'
  | 'insufficient_balance'
  | 'daily_limit_exceeded'
  | 'pin_reset_cap_exceeded'
  | 'wallet_frozen'
  | 'wallet_closed'
  | 'total_changed'
  | 'idempotency_key_reused'
  | 'idempotency_key_voided'
  | 'provider_unavailable'
  | 'meter_invalid'
  | 'meter_not_found'
  | 'token_resend_unavailable'
  | 'note_too_long'
  | 'nickname_invalid'
  | 'saved_recipient_limit'
  | 'date_range_invalid'
  | 'statement_range_too_long'
  | 'statement_too_large'
  | 'ticket_subject_invalid'
  | 'ticket_body_invalid'
  | 'ticket_message_limit'
  | 'attachment_limit'
  | 'attachment_too_large'
  | 'attachment_type_unsupported'
  | 'bundle_unavailable'
  | 'bundle_price_changed'
  | 'bundle_network_mismatch'
  | 'tax_reference_invalid'
  | 'tax_reference_not_found'
  | 'tax_already_paid'
  | 'tax_above_limit'
  | 'tax_payment_pending'
  | 'tax_bill_changed'
  | 'api_key_invalid'
  | 'merchant_not_found'
  | 'agent_not_found'
  | 'cashout_already_active'
  | 'cashout_not_found'
  | 'cashout_not_active'
  | 'cashout_code_incorrect'
  | 'recipient_is_self'
  | 'recipient_has_no_wallet'
  | 'recipient_not_found'
  | 'account_number_invalid'
  | 'institution_unavailable'
  | 'request_reason_required'
  | 'request_limit_reached'
  | 'request_expired'
  | 'request_not_pending'
  | 'requester_unavailable';
export type Error = {
  code: ErrorCode;
  /** Technical English; not for display. */
  message: string;
  /** The values that the translated message needs. */
  params: {
    [key: string]: unknown;
  };
};
export type NetworkCode = 'netA' | 'netB';
export type Network = {
  code: NetworkCode;
  label: string;
  prefixes: string[];
};
export type PaymentType =
  | 'topup'
  | 'airtime'
  | 'electricity'
  | 'bundle'
  | 'tax'
  | 'loan_repayment'
  | 'transfer'
  | 'request_pay'
  | 'merchant'
  | 'cashout'
  | 'closing_transfer';
export type Amount = number;
export type AmountRange = {
  type: PaymentType;
  minAmount: Amount;
  maxAmount: Amount;
};
export type SupportContact = {
  phone: string;
  email: string;
};
export type TransferDestination = 'user' | 'ewallet' | 'bank' | 'mobile_money';
export type Institution = {
  code: string;
  name: string;
  destination: TransferDestination;
};
export type TransferFee = {
  destination: TransferDestination;
  minAmount: Amount;
  fee: Amount;
};
export type TransferCatalog = {
  institutions: Institution[];
  /** In ascending order of minAmount. The quote has the binding fee. */
  fees: TransferFee[];
};
export type Catalog = {
  networks: Network[];
  amountRanges: AmountRange[];
  support: SupportContact;
  transfers?: TransferCatalog;
};
export type CodeDelivery = {
  resendAfterSeconds: number;
  expiresInSeconds: number;
};
export type CodePurpose = 'sign_in' | 'reset_pin';
export type Language = 'en' | 'fr' | 'rw';
export type CodeRequest = {
  phone: string;
  purpose: CodePurpose;
  language: Language;
};
export type Verification = {
  /** Valid for 15 minutes, for one success of its purpose. */
  verificationToken: string;
  hasAccount: boolean;
};
export type VerificationRequest = {
  phone: string;
  purpose: CodePurpose;
  code: string;
};
export type User = {
  id: string;
  phone: string;
  fullName: string;
  nationalIdLastDigits: string;
  isPartner: boolean;
  /** Set while a deletion is scheduled. */
  deletionDueAt?: string;
  language: Language;
};
export type Session = {
  sessionToken: string;
  /** Proves at the next sign-in that this device is trusted. */
  deviceToken: string;
  user: User;
};
export type DeviceDescription = {
  name: string;
  platform: string;
};
export type SignUpRequest = {
  verificationToken: string;
  fullName: string;
  nationalId: string;
  pin: string;
  language: Language;
  device: DeviceDescription;
};
export type Credential = {
  pin?: string;
  /** Takes the place of the PIN on the device that it was issued to. Refused during a lock, and after one until the PIN is entered. */
  biometricKey?: string;
};
export type SignInRequest = {
  phone: string;
  credential: Credential;
  deviceToken?: string;
  verificationToken?: string;
  device: DeviceDescription;
};
export type PinReset = {
  deviceToken: string;
};
export type PinResetRequest = {
  verificationToken: string;
  nationalId: string;
  newPin: string;
  deviceToken?: string;
  device: DeviceDescription;
};
export type ProfileUpdate = {
  language: Language;
};
export type PinChange = {
  currentPin: string;
  newPin: string;
};
export type BiometricKey = {
  /** 256 random bits in hexadecimal. */
  biometricKey: string;
};
export type PinAuthorization = {
  pin: string;
};
export type TrustedDevice = {
  id: string;
  name: string;
  platform: string;
  isCurrent: boolean;
  isBiometricEnabled: boolean;
  createdAt: string;
  /** Up to 15 minutes before the last request. */
  lastSeenAt: string;
};
export type TrustedDeviceList = {
  items: TrustedDevice[];
};
export type DeviceUpdate = {
  name: string;
};
export type FeeTableTier = {
  /** A PaymentType with the destination of a transfer. */
  feeType: string;
  minAmount: Amount;
  fee: Amount;
};
export type DailyLimit = {
  limitAmount: Amount;
  spentAmount: Amount;
  remainingAmount: Amount;
};
export type PinResetCap = {
  limitAmount: Amount;
  /** Absent when the cap lasts until operations verify the customer. */
  endsAt?: string;
};
export type FeesAndLimits = {
  /** In ascending order of minAmount. An amount that no tier covers is free. */
  feeTiers: FeeTableTier[];
  dailyLimit: DailyLimit;
  pinResetCap?: PinResetCap;
};
export type DeletionBlocker =
  | 'wallet_frozen'
  | 'balance_remaining'
  | 'transaction_pending'
  | 'application_open'
  | 'loan_active'
  | 'sponsored_loan_active'
  | 'partner_fees_unpaid';
export type DeletionStatus = {
  blockers: DeletionBlocker[];
  balance: Amount;
  /** The balance is too small to transfer, so the payment type closing_transfer sends it free to the caller's own number. */
  isClosingTransferAllowed: boolean;
  /** Set while a deletion is scheduled. */
  dueAt?: string;
};
export type WalletStatus = 'active' | 'frozen' | 'closed';
export type Wallet = {
  balance: Amount;
  status: WalletStatus;
  pinResetCap?: PinResetCap;
};
export type TransactionType =
  | 'topup'
  | 'airtime'
  | 'electricity'
  | 'bundle'
  | 'tax'
  | 'loan_disbursement'
  | 'loan_repayment'
  | 'partner_fee'
  | 'transfer'
  | 'request_pay'
  | 'merchant'
  | 'cashout'
  | 'reversal'
  | 'closing_transfer';
export type Direction = 'in' | 'out';
export type TransactionStatus = 'pending' | 'success' | 'failed' | 'reversed';
export type LoanProductName = {
  en: string;
  fr: string;
  rw: string;
};
export type FailureReason =
  | 'insufficient_funds'
  | 'declined'
  | 'payer_timeout'
  | 'account_not_found'
  | 'provider_refused'
  | 'cashout_cancelled'
  | 'cashout_expired'
  | 'cashout_blocked';
export type ElectricityDelivery = {
  /** One to three tokens of 20 digits, in entry order. */
  tokens: string[];
  /** Decimal kWh. */
  units: string;
  smsPhone: string;
  /** 0 after 24 hours. */
  resendsLeft: number;
};
export type Transaction = {
  id: string;
  reference: string;
  type: TransactionType;
  direction: Direction;
  status: TransactionStatus;
  /** The recipient's or source's account, or the reference that a reversal reverses. */
  counterparty: string;
  /** The caller's name for the counterparty as a saved recipient. */
  nickname?: string;
  /** The number that receives an electricity token. */
  smsPhone?: string;
  counterpartyName?: string;
  loanProductName?: LoanProductName;
  network?: NetworkCode;
  destination?: TransferDestination;
  institutionCode?: string;
  productCode?: string;
  description?: string;
  /** How long a bundle lasts. */
  validityDays?: number;
  note?: string;
  amount: Amount;
  fee: Amount;
  failureReason?: FailureReason;
  /** Pending for more than 120 seconds. */
  isDelayed: boolean;
  electricity?: ElectricityDelivery;
  createdAt: string;
  settledAt?: string;
};
export type LoanStatus =
  | 'submitted'
  | 'under_review'
  | 'approved'
  | 'rejected'
  | 'cancelled'
  | 'disbursed'
  | 'closed';
export type LoanDue = {
  amount: Amount;
  /** The oldest unpaid installment. */
  number: number;
  dueDate: string;
  /** 0 on the due date; negative when late. */
  daysUntilDue: number;
  isLate: boolean;
};
export type LoanSummary = {
  id: string;
  /** The account of a loan_repayment payment. */
  reference: string;
  productName: LoanProductName;
  status: LoanStatus;
  amount: Amount;
  termMonths: number;
  /** The total to repay. */
  totalAmount: number;
  /** 0 unless the status is disbursed. */
  outstandingAmount: number;
  paidInstallmentCount: number;
  nextDue?: LoanDue;
  createdAt: string;
};
export type CashOut = {
  transactionId: string;
  /** The 6-digit withdrawal code. */
  code: string;
  agentName: string;
  amount: Amount;
  /** 0 between the expiry and the refund. */
  expiresInSeconds: number;
};
export type Home = {
  user: User;
  wallet: Wallet;
  recentTransactions: Transaction[];
  dueLoan?: LoanSummary;
  lastElectricityPurchase?: Transaction;
  activeCashOut?: CashOut;
  /** Absent when false. */
  hasUnreadNotifications?: boolean;
  /** The requests that await the caller's answer; absent when 0. */
  pendingRequestCount?: number;
};
export type Recipient = {
  /** The normalized account. */
  account: string;
  name?: string;
  network?: NetworkCode;
  destination?: TransferDestination;
  /** What is paid for or through, such as a bundle, a tax or a bank. */
  description?: string;
  /** How long a bundle lasts. */
  validityDays?: number;
  minAmount?: Amount;
  maxAmount?: Amount;
};
export type PaymentTarget = {
  type: PaymentType;
  /** topup: the mobile money number to collect from. airtime and bundle: the phone number. tax: the declaration's reference. electricity: the meter number. merchant: the merchant code. cashout: the agent code. transfer: the phone or account number. request_pay: unused. loan_repayment: the loan's reference. */
  account: string;
  network?: NetworkCode;
  destination?: TransferDestination;
  /** The bank or partner e-wallet of a transfer. */
  institutionCode?: string;
  /** The bundle's code or the payment request's ID. */
  productCode?: string;
};
export type Quote = {
  recipient: Recipient;
  direction: Direction;
  amount: Amount;
  fee: Amount;
  total: Amount;
  balance: Amount;
  balanceAfter: Amount;
  refusal?: Error;
  /** The payer has never paid this recipient. */
  isFirstPayment?: boolean;
  /** A payment of this amount to this recipient, from the last 5 minutes, is pending or successful. */
  isPossibleDuplicate?: boolean;
};
export type PaymentDetails = {
  target: PaymentTarget;
  amount: Amount;
  /** At most 140 characters; never sent to a provider. */
  note?: string;
  /** The number that receives an electricity token; the payer's by default. */
  smsPhone?: string;
};
export type PaymentSubmission = {
  details: PaymentDetails;
  expectedTotal: Amount;
  credential: Credential;
};
export type KeyResolution = {
  transaction?: Transaction;
};
export type PaymentRequestRole = 'payer' | 'requester';
export type PaymentRequestStatus =
  'pending' | 'approved' | 'declined' | 'cancelled' | 'expired';
export type DeclineReason =
  | 'unknown_requester'
  | 'wrong_amount'
  | 'already_paid'
  | 'cannot_pay_now'
  | 'not_owed';
export type PaymentRequest = {
  id: string;
  role: PaymentRequestRole;
  status: PaymentRequestStatus;
  /** The other side's phone number or merchant code. */
  counterparty: string;
  counterpartyName: string;
  isFromMerchant: boolean;
  amount: Amount;
  reason: string;
  declineReason?: DeclineReason;
  /** The reference of the payment that approved it. */
  transactionReference?: string;
  /** 0 unless pending. */
  expiresInSeconds: number;
  expiresAt: string;
  createdAt: string;
};
export type PaymentRequestPage = {
  items: PaymentRequest[];
  nextCursor?: string;
};
export type PaymentRequestDraft = {
  payerPhone: string;
  amount: Amount;
  /** 1 to 140 characters. */
  reason: string;
  /** 72 hours by default. */
  lifetimeSeconds?: number;
};
export type PaymentRequestDecline = {
  reason: DeclineReason;
};
export type CashOutStatus = {
  /** At least one agent is active. */
  isAvailable: boolean;
  activeCashOut?: CashOut;
};
export type BundleKind = 'voice' | 'data';
export type Bundle = {
  code: string;
  network: NetworkCode;
  kind: BundleKind;
  name: string;
  validityDays: number;
  price: Amount;
};
export type BundleList = {
  items: Bundle[];
};
export type GuestQuote = {
  recipient: Recipient;
  amount: Amount;
  fee: Amount;
  total: Amount;
};
export type GuestOrder = {
  details: PaymentDetails;
  /** The mobile money number that gets the prompt. */
  payerPhone: string;
  payerNetwork?: NetworkCode;
};
export type GuestStage =
  | 'collecting'
  | 'not_collected'
  | 'vending'
  | 'delivered'
  | 'refunding'
  | 'refunded';
export type GuestPurchase = {
  stage: GuestStage;
  payerPhone: string;
  transaction: Transaction;
};
export type GuestSubmission = {
  order: GuestOrder;
  expectedTotal: Amount;
  language: Language;
};
export type GuestKeyResolution = {
  purchase?: GuestPurchase;
};
export type SavedRecipientKind = 'phone' | 'meter' | 'account';
export type SavedRecipient = {
  id: string;
  kind: SavedRecipientKind;
  account: string;
  nickname: string;
  /** The holder's name when the recipient was saved. */
  name?: string;
  network?: NetworkCode;
  destination?: TransferDestination;
  institutionCode?: string;
  institutionName?: string;
  lastPurchase?: Transaction;
};
export type SavedRecipientList = {
  savedRecipients: SavedRecipient[];
};
export type SavedRecipientDraft = {
  transactionId: string;
  /** 1 to 40 characters. */
  nickname: string;
};
export type SavedRecipientUpdate = {
  /** 1 to 40 characters. */
  nickname: string;
};
export type TransactionPage = {
  items: Transaction[];
  nextCursor?: string;
};
export type LoanProduct = {
  id: string;
  name: LoanProductName;
  isBusiness: boolean;
  minAmount: Amount;
  maxAmount: Amount;
  /** In ascending order. */
  termsMonths: number[];
  monthlyRateBasisPoints: number;
  feeBasisPoints: number;
  refusal?: Error;
};
export type LoanOverview = {
  products: LoanProduct[];
  /** The undecided ones, and the newest 20 rejected or cancelled; newest first. */
  applications: LoanSummary[];
  /** Newest first. */
  activeLoans: LoanSummary[];
  /** The newest 20. */
  closedLoans: LoanSummary[];
};
export type LoanKeyFacts = {
  amount: Amount;
  termMonths: number;
  monthlyRateBasisPoints: number;
  /** Deducted at disbursement; 0 once a sponsor has paid it. */
  fee: number;
  receivedAmount: Amount;
  installmentAmount: Amount;
  /** Includes the rounding remainders. */
  lastInstallmentAmount: number;
  totalInterest: Amount;
  /** The total to repay. */
  totalAmount: number;
  /** The nominal APR, fee included; 4005 is 40.05%. */
  aprBasisPoints: number;
};
export type BusinessSector =
  | 'agriculture'
  | 'trade'
  | 'services'
  | 'transport'
  | 'manufacturing'
  | 'hospitality'
  | 'construction'
  | 'other';
export type District =
  | 'Bugesera'
  | 'Burera'
  | 'Gakenke'
  | 'Gasabo'
  | 'Gatsibo'
  | 'Gicumbi'
  | 'Gisagara'
  | 'Huye'
  | 'Kamonyi'
  | 'Karongi'
  | 'Kayonza'
  | 'Kicukiro'
  | 'Kirehe'
  | 'Muhanga'
  | 'Musanze'
  | 'Ngoma'
  | 'Ngororero'
  | 'Nyabihu'
  | 'Nyagatare'
  | 'Nyamagabe'
  | 'Nyamasheke'
  | 'Nyanza'
  | 'Nyarugenge'
  | 'Nyaruguru'
  | 'Rubavu'
  | 'Ruhango'
  | 'Rulindo'
  | 'Rusizi'
  | 'Rutsiro'
  | 'Rwamagana';
export type BusinessDetails = {
  /** At most 100 characters. */
  name: string;
  sector: BusinessSector;
  district: District;
  monthlySales: Amount;
  /** 9 digits. */
  tin?: string;
};
export type LoanStatusChange = {
  status: LoanStatus;
  at: string;
};
export type InstallmentStatus = 'due' | 'paid' | 'late';
export type Installment = {
  /** From 1. */
  number: number;
  dueDate: string;
  principal: Amount;
  interest: Amount;
  /** Principal plus interest. */
  amount: number;
  paidAmount: Amount;
  status: InstallmentStatus;
};
export type StandingOrderResult =
  'paid' | 'insufficient_balance' | 'daily_limit_exceeded' | 'wallet_frozen';
export type StandingOrderRun = {
  result: StandingOrderResult;
  amount: Amount;
  at: string;
};
export type StandingOrder = {
  amount: Amount;
  dayOfMonth: number;
  isActive: boolean;
  /** Absent when off. Within the hour while isRetrying. */
  nextRunAt?: string;
  /** The current run could not pay yet and is retried hourly today. */
  isRetrying: boolean;
  lastRun?: StandingOrderRun;
};
export type Loan = {
  summary: LoanSummary;
  productId: string;
  keyFacts: LoanKeyFacts;
  purpose: string;
  business?: BusinessDetails;
  /** Oldest first. */
  timeline: LoanStatusChange[];
  rejectionReason?: string;
  /** The loan fee, if a sponsor paid it. */
  sponsoredFee?: number;
  /** Empty before disbursement. */
  installments: Installment[];
  /** Warn about a standing order on a later day. Absent before disbursement. */
  dueDayOfMonth?: number;
  standingOrder?: StandingOrder;
};
export type LoanApplication = {
  productId: string;
  amount: Amount;
  termMonths: number;
  /** 1 to 140 characters. */
  purpose: string;
  business?: BusinessDetails;
  expectedFee: Amount;
  expectedTotalAmount: Amount;
  credential: Credential;
};
export type StandingOrderUpdate = {
  /** From 100 to the total to repay. */
  amount: number;
  /** From 1 to 28. */
  dayOfMonth: number;
  credential: Credential;
};
export type PartnerFeeSums = {
  /** The share of the interest that borrowers repaid. */
  earnedAmount: number;
  /** The part of earnedAmount that has reached the wallet. */
  paidOutAmount: number;
  /** The loan fees that the partner paid for borrowers. */
  paidAmount: number;
};
export type PartnerFeeMonth = {
  /** YYYY-MM. */
  month: string;
  fees: PartnerFeeSums;
};
export type SponsoredLoan = {
  reference: string;
  /** One or two letters. */
  borrowerInitials: string;
  productName: LoanProductName;
  status: LoanStatus;
  isLate: boolean;
  amount: Amount;
  outstandingAmount: Amount;
  disbursedAt: string;
};
export type SponsoredLoanPage = {
  items: SponsoredLoan[];
  nextCursor?: string;
};
export type PartnerDashboard = {
  loanCount: number;
  activeLoanCount: number;
  lateLoanCount: number;
  disbursedAmount: Amount;
  outstandingAmount: Amount;
  totalFees: PartnerFeeSums;
  /** The last 12 months, oldest first, empty ones included. */
  months: PartnerFeeMonth[];
  /** When the earned fees that are not paid out reach the wallet. */
  nextPayoutDate: string;
  loans: SponsoredLoanPage;
};
export type NotificationCategory =
  'transactions' | 'loans' | 'requests' | 'promotions' | 'account' | 'support';
export type NotificationSubject = {
  type: 'transaction' | 'loan' | 'request' | 'ticket';
  id: string;
};
export type Notification = {
  id: string;
  category: NotificationCategory;
  /** In the user's language. */
  title: string;
  body: string;
  subject?: NotificationSubject;
  isRead: boolean;
  createdAt: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor?: string;
};
export type NotificationPreferences = {
  transactions: boolean;
  loans: boolean;
  requests: boolean;
  promotions: boolean;
};
export type Event = {
  /** The tags of the operations whose responses changed, such as Wallet. */
  changedTags: string[];
  notification?: Notification;
};
export type TypeTotal = {
  type: TransactionType;
  total: number;
  count: number;
};
export type DirectionTotals = {
  total: number;
  /** Largest first. */
  types: TypeTotal[];
};
export type MonthTotals = {
  month: string;
  moneyIn: DirectionTotals;
  moneyOut: DirectionTotals;
};
export type MonthlySummary = {
  /** Oldest first, empty months included. */
  months: MonthTotals[];
};
export type StatementRow = {
  reference: string;
  type: TransactionType;
  status: TransactionStatus;
  counterparty: string;
  counterpartyName?: string;
  note?: string;
  amount: Amount;
  fee: Amount;
  /** Negative for a debit; 0 for a row without effect. */
  balanceChange: number;
  balance: number;
  createdAt: string;
};
export type Statement = {
  fullName: string;
  phone: string;
  openingBalance: number;
  closingBalance: number;
  totalIn: number;
  totalOut: number;
  /** Oldest first. */
  rows: StatementRow[];
  createdAt: string;
};
export type TicketStatus = 'open' | 'answered' | 'closed';
export type Ticket = {
  id: string;
  /** What the customer and support call the ticket. */
  number: number;
  subject: string;
  status: TicketStatus;
  createdAt: string;
};
export type TicketPage = {
  items: Ticket[];
  nextCursor?: string;
};
export type TicketTransaction = {
  id: string;
  reference: string;
};
export type TicketMessage = {
  id: string;
  isFromSupport: boolean;
  body: string;
  createdAt: string;
};
export type Attachment = {
  id: string;
  /** Generated by the server. */
  name: string;
  contentType: string;
};
export type TicketThread = {
  ticket: Ticket;
  transaction?: TicketTransaction;
  /** Oldest first. */
  messages: TicketMessage[];
  attachments: Attachment[];
};
export type TicketDraft = {
  /** 1 to 100 characters. */
  subject: string;
  /** 1 to 4000 characters. */
  body: string;
  /** One of the caller's transactions. */
  transactionId?: string;
  /** At most 3 files of 5 MB each. The content must be JPEG, PNG, WebP or PDF. */
  attachments?: Blob[];
};
export type TicketReply = {
  /** 1 to 4000 characters. */
  body: string;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useGetCatalogQuery,
  useLazyGetCatalogQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useCreateUserMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useUnlockSessionMutation,
  useResetPinMutation,
  useUpdateProfileMutation,
  useChangePinMutation,
  useCreateBiometricKeyMutation,
  useDeleteBiometricKeyMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useRenameDeviceMutation,
  useRemoveDeviceMutation,
  useGetFeesAndLimitsQuery,
  useLazyGetFeesAndLimitsQuery,
  useGetDeletionStatusQuery,
  useLazyGetDeletionStatusQuery,
  useRequestDeletionMutation,
  useCancelDeletionMutation,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useLookupRecipientMutation,
  useCreateQuoteMutation,
  useCreatePaymentMutation,
  useGetPaymentOrVoidKeyMutation,
  useListPaymentRequestsQuery,
  useLazyListPaymentRequestsQuery,
  useCreatePaymentRequestMutation,
  useGetPaymentRequestQuery,
  useLazyGetPaymentRequestQuery,
  useDeclinePaymentRequestMutation,
  useCancelPaymentRequestMutation,
  useGetCashOutStatusQuery,
  useLazyGetCashOutStatusQuery,
  useCancelCashOutMutation,
  useListBundlesQuery,
  useLazyListBundlesQuery,
  useLookupGuestRecipientMutation,
  useCreateGuestQuoteMutation,
  useCreateGuestPurchaseMutation,
  useGetGuestPurchaseQuery,
  useLazyGetGuestPurchaseQuery,
  useGetGuestPurchaseOrVoidKeyMutation,
  useResendGuestTokenMutation,
  useListSavedRecipientsQuery,
  useLazyListSavedRecipientsQuery,
  useSaveRecipientMutation,
  useRenameSavedRecipientMutation,
  useRemoveSavedRecipientMutation,
  useListTransactionsQuery,
  useLazyListTransactionsQuery,
  useGetTransactionQuery,
  useLazyGetTransactionQuery,
  useResendTokenMutation,
  useGetLoanOverviewQuery,
  useLazyGetLoanOverviewQuery,
  useGetLoanKeyFactsQuery,
  useLazyGetLoanKeyFactsQuery,
  useApplyForLoanMutation,
  useGetLoanQuery,
  useLazyGetLoanQuery,
  useCancelLoanMutation,
  useSaveStandingOrderMutation,
  useStopStandingOrderMutation,
  useGetPartnerDashboardQuery,
  useLazyGetPartnerDashboardQuery,
  useListSponsoredLoansQuery,
  useLazyListSponsoredLoansQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationPreferencesQuery,
  useLazyGetNotificationPreferencesQuery,
  useSetNotificationPreferencesMutation,
  useStreamEventsQuery,
  useLazyStreamEventsQuery,
  useGetMonthlySummaryQuery,
  useLazyGetMonthlySummaryQuery,
  useGetStatementQuery,
  useLazyGetStatementQuery,
  useDownloadStatementCsvQuery,
  useLazyDownloadStatementCsvQuery,
  useListTicketsQuery,
  useLazyListTicketsQuery,
  useCreateTicketMutation,
  useGetTicketQuery,
  useLazyGetTicketQuery,
  useReplyToTicketMutation,
  useDownloadAttachmentQuery,
  useLazyDownloadAttachmentQuery,
} = injectedRtkApi;
