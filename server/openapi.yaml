openapi: 3.0.3
info:
  title: Agaseke API
  version: 1.1.0
  description: >-
    Amounts are whole Rwandan francs. A day is a calendar day in Africa/Kigali.
    Phone numbers are accepted in any usual spelling and returned as +2507XXXXXXXX.
security:
  - sessionToken: []
paths:
  /v1/health:
    get:
      operationId: getHealth
      summary: Report that the process is serving requests
      tags: [System]
      security: []
      responses:
        '204': { description: The process is serving requests. }
        default: { $ref: '#/components/responses/Error' }
  /v1/readiness:
    get:
      operationId: getReadiness
      summary: Report that the instance reaches PostgreSQL, for a load balancer
      tags: [System]
      security: []
      responses:
        '204': { description: The instance can take requests. }
        default: { $ref: '#/components/responses/Error' }
  /v1/catalog:
    get:
      operationId: getCatalog
      summary: Read the networks, amount ranges and support contact
      tags: [Catalog]
      security: []
      responses:
        '200':
          description: The catalog.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalog' }
        default: { $ref: '#/components/responses/Error' }

  # Authentication
  /v1/one-time-codes:
    post:
      operationId: requestCode
      summary: Send a one-time code by SMS
      description: The response does not reveal whether the number has an account.
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeDelivery' }
        default: { $ref: '#/components/responses/Error' }
  /v1/verifications:
    post:
      operationId: verifyCode
      summary: Exchange a one-time code for a verification token
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationRequest' }
      responses:
        '200':
          description: The caller controls the phone number.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /v1/users:
    post:
      operationId: createUser
      summary: Create an account and sign in
      description: A refusal leaves the verification token usable.
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /v1/sessions:
    post:
      operationId: createSession
      summary: Sign in
      description: >-
        Needs a deviceToken issued for this phone number, or a verificationToken.
        Without either, the response is device_not_trusted and no PIN is compared.
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /v1/session:
    delete:
      operationId: deleteSession
      summary: Sign out; the device stays trusted
      tags: [Auth]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /v1/session/unlock:
    post:
      operationId: unlockSession
      summary: Check the credential that lifts the app lock
      tags: [Auth]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credential' }
      responses:
        '204': { description: The credential is correct. }
        default: { $ref: '#/components/responses/Error' }
  /v1/pin-resets:
    post:
      operationId: resetPin
      summary: Replace a forgotten PIN
      description: >-
        Revokes every session and trusts this device. Follow with createSession,
        which is refused while a lock lasts.
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinResetRequest' }
      responses:
        '200':
          description: The PIN is replaced.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PinReset' }
        default: { $ref: '#/components/responses/Error' }

  # Account
  /v1/profile:
    patch:
      operationId: updateProfile
      summary: Set the language of SMS and notifications
      tags: [Profile, Notification]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /v1/pin:
    put:
      operationId: changePin
      summary: Replace the PIN
      description: Revokes the other devices' sessions and biometric keys.
      tags: [Profile]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinChange' }
      responses:
        '204': { description: The PIN is replaced. }
        default: { $ref: '#/components/responses/Error' }
  /v1/biometric-key:
    post:
      operationId: createBiometricKey
      summary: Issue this device's biometric key, replacing its earlier one
      tags: [Profile]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinAuthorization' }
      responses:
        '201':
          description: The key, which no later response repeats.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BiometricKey' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteBiometricKey
      summary: Revoke this device's biometric key
      tags: [Profile]
      responses:
        '204': { description: The device has no key. }
        default: { $ref: '#/components/responses/Error' }
  /v1/devices:
    get:
      operationId: listDevices
      summary: List the trusted devices, this one first
      tags: [Profile]
      responses:
        '200':
          description: At most 100 devices, most recently seen first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrustedDeviceList' }
        default: { $ref: '#/components/responses/Error' }
  /v1/devices/{id}:
    patch:
      operationId: renameDevice
      summary: Rename a trusted device
      tags: [Profile]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceUpdate' }
      responses:
        '204': { description: The name is stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeDevice
      summary: Revoke a device's session, token and biometric key
      tags: [Profile]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The device is no longer trusted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/fees-and-limits:
    get:
      operationId: getFeesAndLimits
      summary: Read the fee table and what remains of today's limit
      tags: [Wallet]
      responses:
        '200':
          description: The fees and the limit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeesAndLimits' }
        default: { $ref: '#/components/responses/Error' }
  /v1/account-deletion:
    get:
      operationId: getDeletionStatus
      summary: Read the deletion request and what blocks one
      tags: [Wallet, Loan]
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionStatus' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestDeletion
      summary: Schedule the deletion of the account in 14 days
      description: A repeated request keeps the first date.
      tags: [Wallet]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinAuthorization' }
      responses:
        '204': { description: The deletion is scheduled. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelDeletion
      summary: Cancel the deletion request
      tags: [Wallet]
      responses:
        '204': { description: No deletion is scheduled. }
        default: { $ref: '#/components/responses/Error' }
  /v1/home:
    get:
      operationId: getHome
      summary: Read everything that the Home screen shows
      tags: [Wallet, Notification]
      responses:
        '200':
          description: The Home screen's data.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Error' }

  # Payments
  /v1/recipient-lookups:
    post:
      operationId: lookupRecipient
      summary: Validate an account and resolve its holder's name
      tags: [Quote]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentTarget' }
      responses:
        '200':
          description: The recipient.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recipient' }
        default: { $ref: '#/components/responses/Error' }
  /v1/quotes:
    post:
      operationId: createQuote
      summary: Price a payment without making it
      description: >-
        Invalid details are an error. Valid details that the wallet cannot pay
        return a quote with a refusal.
      tags: [Quote]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentDetails' }
      responses:
        '200':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Error' }
  /v1/payments:
    post:
      operationId: createPayment
      summary: Make a payment, at most once per key
      description: >-
        The same key and request return the original transaction; another request
        gets idempotency_key_reused. A 4xx response moved no money and did not
        consume the key. After no response or a 5xx, call getPaymentOrVoidKey.
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentSubmission' }
      responses:
        '201':
          description: The transaction, pending or final.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /v1/payment-key-resolutions:
    post:
      operationId: getPaymentOrVoidKey
      summary: Return the key's transaction, or void the key so that it never posts
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The key's final outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KeyResolution' }
        default: { $ref: '#/components/responses/Error' }
  /v1/provider-callbacks/{id}:
    put:
      operationId: receiveProviderCallback
      summary: Trigger a status request for a provider operation
      description: Callbacks are unsigned, so the body is ignored.
      tags: [Provider]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The callback was received. }
        default: { $ref: '#/components/responses/Error' }

  # Payment requests
  /v1/requests:
    get:
      operationId: listPaymentRequests
      summary: List the requests that the caller received or sent, newest first
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: role
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PaymentRequestRole' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentRequestPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPaymentRequest
      summary: Ask another user for money, at most once per key
      description: The payer approves with createPayment and the type request_pay.
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequestDraft' }
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }
  /v1/requests/{id}:
    get:
      operationId: getPaymentRequest
      summary: Read a request that the caller received or sent
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }
  /v1/requests/{id}/decline:
    post:
      operationId: declinePaymentRequest
      summary: Decline a pending request that the caller received
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequestDecline' }
      responses:
        '200':
          description: The declined request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }
  /v1/requests/{id}/cancellation:
    post:
      operationId: cancelPaymentRequest
      summary: Cancel a pending request that the caller sent
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The cancelled request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }

  # Cash-out
  /v1/cash-out:
    get:
      operationId: getCashOutStatus
      summary: Read whether cash-out is available, and the caller's active code
      tags: [Wallet]
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashOutStatus' }
        default: { $ref: '#/components/responses/Error' }
  /v1/cash-outs/{id}/cancellation:
    post:
      operationId: cancelCashOut
      summary: Cancel a cash-out and return its amount and fee
      tags: [Wallet]
      description: The id is the transaction's. Safe to repeat. A redeemed cash-out gets cashout_not_active.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The failed transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }

  # Merchants and agents
  /v1/merchant/requests:
    get:
      operationId: listMerchantRequests
      summary: List the merchant's payment requests, newest first
      tags: [Merchant]
      security:
        - merchantKey: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantRequestPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMerchantRequest
      summary: Ask a customer for a payment, at most once per key
      tags: [Merchant]
      security:
        - merchantKey: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequestDraft' }
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantRequest' }
        default: { $ref: '#/components/responses/Error' }
  /v1/merchant/requests/{id}:
    get:
      operationId: getMerchantRequest
      summary: Read one of the merchant's payment requests
      tags: [Merchant]
      security:
        - merchantKey: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantRequest' }
        default: { $ref: '#/components/responses/Error' }
  /v1/merchant/requests/{id}/cancellation:
    post:
      operationId: cancelMerchantRequest
      summary: Cancel a pending payment request
      tags: [Merchant]
      security:
        - merchantKey: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The cancelled request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantRequest' }
        default: { $ref: '#/components/responses/Error' }
  /v1/merchant/payments:
    get:
      operationId: listMerchantPayments
      summary: List the payments received, newest first
      tags: [Merchant]
      security:
        - merchantKey: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedPaymentPage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/agent/redemptions:
    get:
      operationId: listRedemptions
      summary: List the cash-outs redeemed, newest first
      tags: [Agent]
      security:
        - agentKey: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedPaymentPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: redeemCashOut
      summary: Redeem a customer's withdrawal code, at most once
      tags: [Agent]
      description: >-
        After no response or a 5xx, repeat the request with the same key: it returns
        the original redemption. A refusal does not consume the key.
      security:
        - agentKey: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RedemptionRequest' }
      responses:
        '201':
          description: The agent is credited and hands over the amount.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedPayment' }
        default: { $ref: '#/components/responses/Error' }

  # Bundles
  /v1/bundles:
    get:
      operationId: listBundles
      summary: List the bundles on sale, cheapest first
      tags: [Catalog]
      responses:
        '200':
          description: The bundles of both networks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BundleList' }
        default: { $ref: '#/components/responses/Error' }

  # Guest purchases
  /v1/guest/recipient-lookups:
    post:
      operationId: lookupGuestRecipient
      summary: Validate a phone or meter number without an account
      tags: [Guest]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentTarget' }
      responses:
        '200':
          description: The recipient, with a masked name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recipient' }
        default: { $ref: '#/components/responses/Error' }
  /v1/guest/quotes:
    post:
      operationId: createGuestQuote
      summary: Price an airtime or electricity purchase without an account
      tags: [Guest]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuestOrder' }
      responses:
        '200':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestQuote' }
        default: { $ref: '#/components/responses/Error' }
  /v1/guest/purchase:
    post:
      operationId: createGuestPurchase
      summary: Collect from a mobile money number and then vend, at most once per key
      description: >-
        A 4xx response sent no prompt and did not consume the key. After no response
        or a 5xx, call getGuestPurchaseOrVoidKey.
      tags: [Guest]
      security: []
      parameters:
        - $ref: '#/components/parameters/GuestKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuestSubmission' }
      responses:
        '201':
          description: The purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestPurchase' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getGuestPurchase
      summary: Read the key's purchase
      tags: [GuestResult]
      security: []
      parameters:
        - $ref: '#/components/parameters/GuestKey'
      responses:
        '200':
          description: The purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestPurchase' }
        default: { $ref: '#/components/responses/Error' }
  /v1/guest/key-resolutions:
    post:
      operationId: getGuestPurchaseOrVoidKey
      summary: Return the key's purchase, or void the key so that it never prompts
      tags: [Guest]
      security: []
      parameters:
        - $ref: '#/components/parameters/GuestKey'
      responses:
        '200':
          description: The key's final outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestKeyResolution' }
        default: { $ref: '#/components/responses/Error' }
  /v1/guest/purchase/token-sms:
    post:
      operationId: resendGuestToken
      summary: Send an electricity token's SMS again, three times within 24 hours
      tags: [Guest, GuestResult]
      security: []
      parameters:
        - $ref: '#/components/parameters/GuestKey'
      responses:
        '200':
          description: The purchase, with its remaining resends.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestPurchase' }
        default: { $ref: '#/components/responses/Error' }

  # Saved recipients
  /v1/saved-recipients:
    get:
      operationId: listSavedRecipients
      summary: List the caller's saved recipients, most recently used first
      tags: [Wallet]
      responses:
        '200':
          description: All saved recipients, at most 100.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedRecipientList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveRecipient
      summary: Save the other party of one of the caller's transactions
      description: Saving the same account again replaces its nickname.
      tags: [Wallet]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedRecipientDraft' }
      responses:
        '204': { description: The recipient is saved. }
        default: { $ref: '#/components/responses/Error' }
  /v1/saved-recipients/{id}:
    patch:
      operationId: renameSavedRecipient
      summary: Change a saved recipient's nickname
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedRecipientUpdate' }
      responses:
        '204': { description: The nickname is changed. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeSavedRecipient
      summary: Remove a saved recipient
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The recipient is removed. }
        default: { $ref: '#/components/responses/Error' }

  # Transactions
  /v1/transactions:
    get:
      operationId: listTransactions
      summary: List the caller's transactions, newest first
      tags: [Wallet]
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/TransactionType' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TransactionStatus' } }
        - { name: from, in: query, description: The first day., schema: { type: string, format: date } }
        - { name: to, in: query, description: The last day., schema: { type: string, format: date } }
        - name: search
          in: query
          description: The first four or more characters of a reference, or the start of words of a name.
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/transactions/{id}:
    get:
      operationId: getTransaction
      summary: Read one of the caller's transactions
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /v1/transactions/{id}/token-sms:
    post:
      operationId: resendToken
      summary: Send an electricity token's SMS again, three times within 24 hours
      tags: [Wallet]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The transaction, with its remaining resends.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }

  # Loans
  /v1/loan-overview:
    get:
      operationId: getLoanOverview
      summary: Read everything that the Loans tab shows
      tags: [Loan, Wallet]
      responses:
        '200':
          description: The products and the caller's loans.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoanOverview' }
        default: { $ref: '#/components/responses/Error' }
  /v1/loan-products/{id}/key-facts:
    get:
      operationId: getLoanKeyFacts
      summary: Calculate the full cost of a loan without applying
      tags: [LoanKeyFacts]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: amount, in: query, required: true, schema: { $ref: '#/components/schemas/Amount' } }
        - { name: termMonths, in: query, required: true, schema: { type: integer } }
      responses:
        '200':
          description: The key facts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoanKeyFacts' }
        default: { $ref: '#/components/responses/Error' }
  /v1/loans:
    post:
      operationId: applyForLoan
      summary: Submit a loan application
      description: A repeated request gets loan_application_open, with the first one's loanId.
      tags: [Loan]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoanApplication' }
      responses:
        '201':
          description: The submitted application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: '#/components/responses/Error' }
  /v1/loans/{id}:
    get:
      operationId: getLoan
      summary: Read an application, or the loan that it became
      description: To repay, make a loan_repayment payment whose account is the loan's reference.
      tags: [Loan, Wallet]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The application or loan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: '#/components/responses/Error' }
  /v1/loans/{id}/cancellation:
    post:
      operationId: cancelLoan
      summary: Cancel an application before its approval
      tags: [Loan]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The cancelled application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: '#/components/responses/Error' }
  /v1/loans/{id}/standing-order:
    put:
      operationId: saveStandingOrder
      summary: Enable or change a loan's standing order
      tags: [Loan]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StandingOrderUpdate' }
      responses:
        '200':
          description: The loan, with its active standing order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: stopStandingOrder
      summary: Turn a loan's standing order off; its amount and day are kept
      tags: [Loan]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The loan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: '#/components/responses/Error' }
  /v1/partner-dashboard:
    get:
      operationId: getPartnerDashboard
      summary: Read everything that the partner dashboard shows
      description: A caller who is not a partner gets not_found.
      tags: [Partner]
      responses:
        '200':
          description: The totals, the fees and the first page of sponsored loans.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerDashboard' }
        default: { $ref: '#/components/responses/Error' }
  /v1/sponsored-loans:
    get:
      operationId: listSponsoredLoans
      summary: List the loans that the caller sponsors, newest first
      description: A caller who is not a partner gets not_found.
      tags: [Partner]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SponsoredLoanPage' }
        default: { $ref: '#/components/responses/Error' }

  # Notifications
  /v1/notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first
      tags: [Notification]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/notifications/{id}/read-mark:
    put:
      operationId: markNotificationsRead
      summary: Mark a notification and all older ones as read
      tags: [Notification]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: They are read. }
        default: { $ref: '#/components/responses/Error' }
  /v1/notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Read which categories alert the caller
      tags: [NotificationPreference]
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setNotificationPreferences
      summary: Choose which categories alert the caller, on every device
      tags: [NotificationPreference]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferences' }
      responses:
        '204': { description: The preferences are stored. }
        default: { $ref: '#/components/responses/Error' }
  /v1/events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket of Event messages
      description: >-
        Offer the subprotocols "agaseke.v1" and "bearer.<sessionToken>", or send
        the Authorization header. The socket closes when the session is revoked.
      tags: [Event]
      responses:
        '101':
          description: The WebSocket is open; each text message is one Event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }

  # Records
  /v1/monthly-summary:
    get:
      operationId: getMonthlySummary
      summary: Total the money in and out of the last six months, by type
      tags: [Wallet]
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthlySummary' }
        default: { $ref: '#/components/responses/Error' }
  /v1/statement:
    get:
      operationId: getStatement
      summary: Read a statement of at most 12 months and 20,000 rows
      tags: [Statement]
      parameters:
        - $ref: '#/components/parameters/FirstDay'
        - $ref: '#/components/parameters/LastDay'
      responses:
        '200':
          description: The statement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statement' }
        default: { $ref: '#/components/responses/Error' }
  /v1/statement/csv:
    get:
      operationId: downloadStatementCsv
      summary: Download a statement of at most 12 months, in the caller's language
      tags: [Statement]
      parameters:
        - $ref: '#/components/parameters/FirstDay'
        - $ref: '#/components/parameters/LastDay'
      responses:
        '200':
          description: UTF-8 with a byte order mark. A body shorter than Content-Length is incomplete.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  # Support
  /v1/tickets:
    get:
      operationId: listTickets
      summary: List the caller's support tickets, newest first
      tags: [Ticket]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTicket
      summary: Open a support ticket
      description: >-
        A repeated key returns the same ticket, with any text or attachment that it did not hold yet.
        A body above 64 KB needs a Content-Length header.
      tags: [Ticket]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/TicketDraft' }
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }
  /v1/tickets/{id}:
    get:
      operationId: getTicket
      summary: Read a ticket with its messages and attachments
      tags: [Ticket]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }
  /v1/tickets/{id}/replies:
    post:
      operationId: replyToTicket
      summary: Add a message to a ticket, which becomes open again
      tags: [Ticket]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketReply' }
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }
  /v1/attachments/{id}:
    get:
      operationId: downloadAttachment
      summary: Download an attachment of one of the caller's tickets
      tags: [Ticket]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    merchantKey:
      type: http
      scheme: bearer
      description: A merchant's API key.
    agentKey:
      type: http
      scheme: bearer
      description: An agent's API key.

  parameters:
    FirstDay: { name: from, in: query, required: true, schema: { type: string, format: date } }
    LastDay: { name: to, in: query, required: true, description: Inclusive., schema: { type: string, format: date } }
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A random UUID, stored by the client before it sends the payment.
      schema: { type: string, format: uuid }
    GuestKey:
      name: Idempotency-Key
      in: header
      required: true
      description: >-
        128 random bits in UUID notation, stored by the client before it sends the purchase.
        It is also the only credential that reads the result.
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 100 }
    Limit:
      name: limit
      in: query
      description: Rows in the page; 30 by default.
      schema: { type: integer, minimum: 1, maximum: 100 }

  responses:
    Error:
      description: A refusal (4xx) or a server fault (5xx).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message, params]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English; not for display. }
        params:
          type: object
          description: The values that the translated message needs.
          additionalProperties: true
    ErrorCode:
      type: string
      description: A comment names each code's params. A name that ends in Amount is in RWF.
      enum:
        # General
        - invalid_request
        - body_too_large
        - not_found
        - rate_limited # retryAfterSeconds
        - internal_error
        # Authentication
        - session_expired
        - phone_invalid
        - phone_prefix_unsupported
        - code_resend_too_soon # retryAfterSeconds
        - code_request_limit # retryAfterSeconds
        - code_incorrect # attemptsLeft
        - code_expired
        - code_attempts_exhausted
        - sms_unavailable
        - verification_expired
        - device_not_trusted
        - account_not_found
        - phone_taken
        - name_invalid
        - name_too_long # maxLength
        - national_id_invalid
        - national_id_taken
        - national_id_mismatch # attemptsLeft
        - pin_reset_limit # retryAfterSeconds
        - pin_invalid
        - pin_too_simple
        - pin_incorrect # attemptsLeft
        - account_locked # retryAfterSeconds
        - pin_unchanged
        - pin_required
        - biometric_key_rejected
        - device_name_invalid # maxLength
        # Deletion
        - deletion_blocked
        - closing_transfer_unavailable
        # Loans
        - loan_product_unavailable
        - loan_term_invalid # terms
        - loan_terms_changed
        - loan_purpose_invalid # maxLength
        - business_name_invalid # maxLength
        - business_sales_invalid # minAmount, maxAmount
        - tin_invalid
        - loan_application_open # loanId
        - loan_installment_late # loanId
        - loan_blocked_by_pin_reset
        - loan_already_decided
        - loan_not_active
        - standing_order_day_invalid # maxDay
        # Payments
        - amount_below_minimum # minAmount, maxAmount
        - amount_above_maximum # minAmount, maxAmount
        - insufficient_balance # missingAmount
        - daily_limit_exceeded # limitAmount, remainingAmount
        - pin_reset_cap_exceeded # limitAmount, remainingAmount
        - wallet_frozen
        - wallet_closed
        - total_changed # totalAmount
        - idempotency_key_reused
        - idempotency_key_voided
        - provider_unavailable
        - meter_invalid
        - meter_not_found
        - token_resend_unavailable
        - note_too_long # maxLength
        # Saved recipients
        - nickname_invalid # maxLength
        - saved_recipient_limit # maxCount
        # Records
        - date_range_invalid
        - statement_range_too_long # maxMonths
        - statement_too_large # maxRows
        # Support
        - ticket_subject_invalid # maxLength
        - ticket_body_invalid # maxLength
        - ticket_message_limit # maxCount
        - attachment_limit # maxCount
        - attachment_too_large # maxMegabytes
        - attachment_type_unsupported
        # Bundles and tax
        - bundle_unavailable
        - bundle_price_changed # priceAmount
        - bundle_network_mismatch
        - tax_reference_invalid
        - tax_reference_not_found
        - tax_already_paid
        - tax_above_limit # maxAmount
        - tax_payment_pending
        - tax_bill_changed
        # Merchants, agents and cash-out
        - api_key_invalid
        - merchant_not_found
        - agent_not_found
        - cashout_already_active
        - cashout_not_found
        - cashout_not_active # status
        - cashout_code_incorrect # attemptsLeft
        # Transfers and payment requests
        - recipient_is_self
        - recipient_has_no_wallet
        - recipient_not_found
        - account_number_invalid # minLength, maxLength
        - institution_unavailable
        - request_reason_required
        - request_limit_reached # maxCount
        - request_expired
        - request_not_pending
        - requester_unavailable

    Amount:
      type: integer
      format: int64
      description: Whole RWF.
    Language:
      type: string
      enum: [en, fr, rw]
    NetworkCode:
      type: string
      enum: [netA, netB]

    # Catalog
    Catalog:
      type: object
      required: [networks, amountRanges, support]
      properties:
        networks:
          type: array
          items: { $ref: '#/components/schemas/Network' }
        amountRanges:
          type: array
          items: { $ref: '#/components/schemas/AmountRange' }
        support: { $ref: '#/components/schemas/SupportContact' }
        transfers: { $ref: '#/components/schemas/TransferCatalog' }
    Network:
      type: object
      required: [code, label, prefixes]
      properties:
        code: { $ref: '#/components/schemas/NetworkCode' }
        label: { type: string, example: Network A }
        prefixes:
          type: array
          items: { type: string, example: '078' }
    AmountRange:
      type: object
      required: [type, minAmount, maxAmount]
      properties:
        type: { $ref: '#/components/schemas/PaymentType' }
        minAmount: { $ref: '#/components/schemas/Amount' }
        maxAmount: { $ref: '#/components/schemas/Amount' }
    SupportContact:
      type: object
      required: [phone, email]
      properties:
        phone: { type: string }
        email: { type: string }

    # Authentication
    CodePurpose:
      type: string
      description: sign_in also covers sign-up.
      enum: [sign_in, reset_pin]
    CodeRequest:
      type: object
      required: [phone, purpose, language]
      properties:
        phone: { type: string }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
        language: { $ref: '#/components/schemas/Language' }
    CodeDelivery:
      type: object
      required: [resendAfterSeconds, expiresInSeconds]
      properties:
        resendAfterSeconds: { type: integer }
        expiresInSeconds: { type: integer }
    VerificationRequest:
      type: object
      required: [phone, purpose, code]
      properties:
        phone: { type: string }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
        code: { type: string }
    Verification:
      type: object
      required: [verificationToken, hasAccount]
      properties:
        verificationToken:
          type: string
          description: Valid for 15 minutes, for one success of its purpose.
        hasAccount: { type: boolean }
    DeviceDescription:
      type: object
      required: [name, platform]
      properties:
        name: { type: string }
        platform: { type: string, maxLength: 20, example: android }
    Credential:
      type: object
      properties:
        pin: { type: string }
        biometricKey:
          type: string
          description: >-
            Takes the place of the PIN on the device that it was issued to.
            Refused during a lock, and after one until the PIN is entered.
    SignUpRequest:
      type: object
      required: [verificationToken, fullName, nationalId, pin, language, device]
      properties:
        verificationToken: { type: string }
        fullName: { type: string }
        nationalId: { type: string }
        pin: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        device: { $ref: '#/components/schemas/DeviceDescription' }
    SignInRequest:
      type: object
      required: [phone, credential, device]
      properties:
        phone: { type: string }
        credential: { $ref: '#/components/schemas/Credential' }
        deviceToken: { type: string }
        verificationToken: { type: string }
        device: { $ref: '#/components/schemas/DeviceDescription' }
    Session:
      type: object
      required: [sessionToken, deviceToken, user]
      properties:
        sessionToken: { type: string }
        deviceToken:
          type: string
          description: Proves at the next sign-in that this device is trusted.
        user: { $ref: '#/components/schemas/User' }
    PinResetRequest:
      type: object
      required: [verificationToken, nationalId, newPin, device]
      properties:
        verificationToken: { type: string }
        nationalId: { type: string }
        newPin: { type: string }
        deviceToken: { type: string }
        device: { $ref: '#/components/schemas/DeviceDescription' }
    PinReset:
      type: object
      required: [deviceToken]
      properties:
        deviceToken: { type: string }

    # Account
    User:
      type: object
      required: [id, phone, fullName, nationalIdLastDigits, isPartner, language]
      properties:
        id: { type: string, format: uuid }
        phone: { type: string }
        fullName: { type: string }
        nationalIdLastDigits: { type: string }
        isPartner: { type: boolean }
        deletionDueAt: { type: string, format: date-time, description: Set while a deletion is scheduled. }
        language: { $ref: '#/components/schemas/Language' }
    PinAuthorization:
      type: object
      description: Authorizes an action that a biometric key cannot.
      required: [pin]
      properties:
        pin: { type: string }
    PinChange:
      type: object
      required: [currentPin, newPin]
      properties:
        currentPin: { type: string }
        newPin: { type: string }
    BiometricKey:
      type: object
      required: [biometricKey]
      properties:
        biometricKey: { type: string, description: 256 random bits in hexadecimal. }
    TrustedDevice:
      type: object
      required: [id, name, platform, isCurrent, isBiometricEnabled, createdAt, lastSeenAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        platform: { type: string }
        isCurrent: { type: boolean }
        isBiometricEnabled: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time, description: Up to 15 minutes before the last request. }
    TrustedDeviceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TrustedDevice' }
    DeviceUpdate:
      type: object
      required: [name]
      properties:
        name: { type: string }
    FeesAndLimits:
      type: object
      required: [feeTiers, dailyLimit]
      properties:
        feeTiers:
          type: array
          description: In ascending order of minAmount. An amount that no tier covers is free.
          items: { $ref: '#/components/schemas/FeeTableTier' }
        dailyLimit: { $ref: '#/components/schemas/DailyLimit' }
        pinResetCap: { $ref: '#/components/schemas/PinResetCap' }
    FeeTableTier:
      type: object
      required: [feeType, minAmount, fee]
      properties:
        feeType: { type: string, description: A PaymentType with the destination of a transfer., example: transfer_bank }
        minAmount: { $ref: '#/components/schemas/Amount' }
        fee: { $ref: '#/components/schemas/Amount' }
    DailyLimit:
      type: object
      description: Of the daily limit and the PIN reset cap, the one with less remaining.
      required: [limitAmount, spentAmount, remainingAmount]
      properties:
        limitAmount: { $ref: '#/components/schemas/Amount' }
        spentAmount: { $ref: '#/components/schemas/Amount' }
        remainingAmount: { $ref: '#/components/schemas/Amount' }
    DeletionBlocker:
      type: string
      enum: [wallet_frozen, balance_remaining, transaction_pending, application_open, loan_active, sponsored_loan_active, partner_fees_unpaid]
    DeletionStatus:
      type: object
      required: [blockers, balance, isClosingTransferAllowed]
      properties:
        blockers:
          type: array
          items: { $ref: '#/components/schemas/DeletionBlocker' }
        balance: { $ref: '#/components/schemas/Amount' }
        isClosingTransferAllowed:
          type: boolean
          description: The balance is too small to transfer, so the payment type closing_transfer sends it free to the caller's own number.
        dueAt: { type: string, format: date-time, description: Set while a deletion is scheduled. }
    ProfileUpdate:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    WalletStatus:
      type: string
      enum: [active, frozen, closed]
    Wallet:
      type: object
      required: [balance, status]
      properties:
        balance: { $ref: '#/components/schemas/Amount' }
        status: { $ref: '#/components/schemas/WalletStatus' }
        pinResetCap: { $ref: '#/components/schemas/PinResetCap' }
    PinResetCap:
      type: object
      description: The lower daily limit that follows a PIN reset.
      required: [limitAmount]
      properties:
        limitAmount: { $ref: '#/components/schemas/Amount' }
        endsAt:
          type: string
          format: date-time
          description: Absent when the cap lasts until operations verify the customer.
    Home:
      type: object
      required: [user, wallet, recentTransactions]
      properties:
        user: { $ref: '#/components/schemas/User' }
        wallet: { $ref: '#/components/schemas/Wallet' }
        recentTransactions:
          type: array
          items: { $ref: '#/components/schemas/Transaction' }
        # The loan with the oldest installment that is late or due within 7 days.
        dueLoan: { $ref: '#/components/schemas/LoanSummary' }
        lastElectricityPurchase: { $ref: '#/components/schemas/Transaction' }
        activeCashOut: { $ref: '#/components/schemas/CashOut' }
        hasUnreadNotifications: { type: boolean, description: Absent when false. }
        pendingRequestCount: { type: integer, format: int64, description: The requests that await the caller's answer; absent when 0. }

    # Payments
    PaymentType:
      type: string
      enum: [topup, airtime, electricity, bundle, tax, loan_repayment, transfer, request_pay, merchant, cashout, closing_transfer]
    PaymentTarget:
      type: object
      required: [type, account]
      properties:
        type: { $ref: '#/components/schemas/PaymentType' }
        account:
          type: string
          description: >-
            topup: the mobile money number to collect from. airtime and bundle: the phone number.
            tax: the declaration's reference.
            electricity: the meter number.
            merchant: the merchant code. cashout: the agent code. transfer: the phone or account number.
            request_pay: unused. loan_repayment: the loan's reference.
        network: { $ref: '#/components/schemas/NetworkCode' }
        destination: { $ref: '#/components/schemas/TransferDestination' }
        institutionCode: { type: string, description: The bank or partner e-wallet of a transfer. }
        productCode: { type: string, description: The bundle's code or the payment request's ID. }
    TransferDestination:
      type: string
      enum: [user, ewallet, bank, mobile_money]
    PaymentDetails:
      type: object
      required: [target, amount]
      properties:
        target: { $ref: '#/components/schemas/PaymentTarget' }
        amount: { $ref: '#/components/schemas/Amount' }
        note: { type: string, description: At most 140 characters; never sent to a provider. }
        smsPhone:
          type: string
          description: The number that receives an electricity token; the payer's by default.
    Recipient:
      type: object
      required: [account]
      properties:
        account: { type: string, description: The normalized account. }
        name: { type: string }
        network: { $ref: '#/components/schemas/NetworkCode' }
        destination: { $ref: '#/components/schemas/TransferDestination' }
        description: { type: string, description: 'What is paid for or through, such as a bundle, a tax or a bank.' }
        validityDays: { type: integer, description: How long a bundle lasts. }
        minAmount: { $ref: '#/components/schemas/Amount' }
        maxAmount: { $ref: '#/components/schemas/Amount' }
      description: minAmount and maxAmount, when present, replace the payment type's range.
    Quote:
      type: object
      required: [recipient, direction, amount, fee, total, balance, balanceAfter]
      properties:
        recipient: { $ref: '#/components/schemas/Recipient' }
        direction: { $ref: '#/components/schemas/Direction' }
        amount: { $ref: '#/components/schemas/Amount' }
        fee: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
        balance: { $ref: '#/components/schemas/Amount' }
        balanceAfter: { $ref: '#/components/schemas/Amount' }
        refusal: { $ref: '#/components/schemas/Error' }
        isFirstPayment: { type: boolean, description: The payer has never paid this recipient. }
        isPossibleDuplicate:
          type: boolean
          description: A payment of this amount to this recipient, from the last 5 minutes, is pending or successful.
    PaymentSubmission:
      type: object
      required: [details, expectedTotal, credential]
      properties:
        details: { $ref: '#/components/schemas/PaymentDetails' }
        expectedTotal: { $ref: '#/components/schemas/Amount' }
        credential: { $ref: '#/components/schemas/Credential' }
    KeyResolution:
      type: object
      properties:
        transaction: { $ref: '#/components/schemas/Transaction' }
      description: Without a transaction, the key is void and no money moved.

    # Bundles
    BundleKind:
      type: string
      enum: [voice, data]
    Bundle:
      type: object
      description: To buy one, make a bundle payment with its code as productCode and its price as amount.
      required: [code, network, kind, name, validityDays, price]
      properties:
        code: { type: string }
        network: { $ref: '#/components/schemas/NetworkCode' }
        kind: { $ref: '#/components/schemas/BundleKind' }
        name: { type: string, example: 3 GB }
        validityDays: { type: integer }
        price: { $ref: '#/components/schemas/Amount' }
    BundleList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Bundle' }

    # Guest purchases
    GuestOrder:
      type: object
      description: The type is airtime or electricity, and the amount at most 100,000.
      required: [details, payerPhone]
      properties:
        details: { $ref: '#/components/schemas/PaymentDetails' }
        payerPhone: { type: string, description: The mobile money number that gets the prompt. }
        payerNetwork: { $ref: '#/components/schemas/NetworkCode' }
    GuestQuote:
      type: object
      required: [recipient, amount, fee, total]
      properties:
        recipient: { $ref: '#/components/schemas/Recipient' }
        amount: { $ref: '#/components/schemas/Amount' }
        fee: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
    GuestSubmission:
      type: object
      required: [order, expectedTotal, language]
      properties:
        order: { $ref: '#/components/schemas/GuestOrder' }
        expectedTotal: { $ref: '#/components/schemas/Amount' }
        language: { $ref: '#/components/schemas/Language' }
    GuestStage:
      type: string
      description: >-
        collecting leads to not_collected or vending, and vending to delivered or refunding.
        A purchase stays refunding until the provider confirms the refund.
      enum: [collecting, not_collected, vending, delivered, refunding, refunded]
    GuestPurchase:
      type: object
      description: The transaction's counterpartyName is masked.
      required: [stage, payerPhone, transaction]
      properties:
        stage: { $ref: '#/components/schemas/GuestStage' }
        payerPhone: { type: string }
        transaction: { $ref: '#/components/schemas/Transaction' }
    GuestKeyResolution:
      type: object
      description: Without a purchase, the key is void and no prompt was sent.
      properties:
        purchase: { $ref: '#/components/schemas/GuestPurchase' }

    # Transfers
    TransferCatalog:
      type: object
      required: [institutions, fees]
      properties:
        institutions:
          type: array
          items: { $ref: '#/components/schemas/Institution' }
        fees:
          type: array
          description: In ascending order of minAmount. The quote has the binding fee.
          items: { $ref: '#/components/schemas/TransferFee' }
    Institution:
      type: object
      description: A bank or partner e-wallet that accepts transfers.
      required: [code, name, destination]
      properties:
        code: { type: string, example: BKIGRWRW }
        name: { type: string }
        destination: { $ref: '#/components/schemas/TransferDestination' }
    TransferFee:
      type: object
      description: The fee from minAmount up to the destination's next tier.
      required: [destination, minAmount, fee]
      properties:
        destination: { $ref: '#/components/schemas/TransferDestination' }
        minAmount: { $ref: '#/components/schemas/Amount' }
        fee: { $ref: '#/components/schemas/Amount' }

    # Payment requests
    PaymentRequestRole:
      type: string
      description: The caller's side of a request.
      enum: [payer, requester]
    PaymentRequestStatus:
      type: string
      description: pending changes once, to one of the others.
      enum: [pending, approved, declined, cancelled, expired]
    DeclineReason:
      type: string
      enum: [unknown_requester, wrong_amount, already_paid, cannot_pay_now, not_owed]
    PaymentRequestDraft:
      type: object
      required: [payerPhone, amount, reason]
      properties:
        payerPhone: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
        reason: { type: string, description: 1 to 140 characters. }
        lifetimeSeconds: { type: integer, minimum: 60, maximum: 2592000, description: 72 hours by default. }
    PaymentRequestDecline:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/DeclineReason' }
    PaymentRequest:
      type: object
      required:
        [id, role, status, counterparty, counterpartyName, isFromMerchant, amount, reason, expiresInSeconds, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/PaymentRequestRole' }
        status: { $ref: '#/components/schemas/PaymentRequestStatus' }
        counterparty: { type: string, description: The other side's phone number or merchant code. }
        counterpartyName: { type: string }
        isFromMerchant: { type: boolean }
        amount: { $ref: '#/components/schemas/Amount' }
        reason: { type: string }
        declineReason: { $ref: '#/components/schemas/DeclineReason' }
        transactionReference: { type: string, description: The reference of the payment that approved it. }
        expiresInSeconds: { type: integer, description: 0 unless pending. }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    MerchantRequest:
      type: object
      required: [id, status, payerPhone, amount, reason, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PaymentRequestStatus' }
        payerPhone: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
        reason: { type: string }
        declineReason: { $ref: '#/components/schemas/DeclineReason' }
        transactionReference: { type: string, description: The reference of the payment that approved it. }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    MerchantRequestPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/MerchantRequest' }
        nextCursor: { type: string }
    PaymentRequestPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PaymentRequest' }
        nextCursor: { type: string }

    # Cash-out
    CashOutStatus:
      type: object
      required: [isAvailable]
      properties:
        isAvailable: { type: boolean, description: At least one agent is active. }
        activeCashOut: { $ref: '#/components/schemas/CashOut' }
    CashOut:
      type: object
      required: [transactionId, code, agentName, amount, expiresInSeconds]
      properties:
        transactionId: { type: string, format: uuid }
        code: { type: string, description: The 6-digit withdrawal code. }
        agentName: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
        expiresInSeconds: { type: integer, description: 0 between the expiry and the refund. }

    # Merchants and agents
    RedemptionRequest:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, description: The customer's phone number. }
        code: { type: string, description: The customer's 6-digit withdrawal code. }
    ReceivedPayment:
      type: object
      required: [id, reference, status, amount, payerName, receivedAt]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string, description: As on the customer's receipt. }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        amount: { $ref: '#/components/schemas/Amount' }
        payerName: { type: string }
        note: { type: string }
        receivedAt: { type: string, format: date-time }
    ReceivedPaymentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ReceivedPayment' }
        nextCursor: { type: string }

    # Transactions
    TransactionType:
      type: string
      enum: [topup, airtime, electricity, bundle, tax, loan_disbursement, loan_repayment, partner_fee, transfer, request_pay, merchant, cashout, reversal, closing_transfer]
    TransactionStatus:
      type: string
      enum: [pending, success, failed, reversed]
    Direction:
      type: string
      description: in credits the wallet; out debits it.
      enum: [in, out]
    FailureReason:
      type: string
      description: insufficient_funds and payer_timeout concern the mobile money account.
      enum: [insufficient_funds, declined, payer_timeout, account_not_found, provider_refused, cashout_cancelled, cashout_expired, cashout_blocked]
    Transaction:
      type: object
      required: [id, reference, type, direction, status, counterparty, amount, fee, isDelayed, createdAt]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string, example: 7K2M-94QD-X8 }
        type: { $ref: '#/components/schemas/TransactionType' }
        direction: { $ref: '#/components/schemas/Direction' }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        counterparty: { type: string, description: "The recipient's or source's account, or the reference that a reversal reverses." }
        nickname: { type: string, description: The caller's name for the counterparty as a saved recipient. }
        smsPhone: { type: string, description: The number that receives an electricity token. }
        counterpartyName: { type: string }
        # A loan's counterpartyName is its product, in the language that the user had at the time.
        loanProductName: { $ref: '#/components/schemas/LoanProductName' }
        network: { $ref: '#/components/schemas/NetworkCode' }
        destination: { $ref: '#/components/schemas/TransferDestination' }
        institutionCode: { type: string }
        productCode: { type: string }
        description: { type: string }
        validityDays: { type: integer, description: How long a bundle lasts. }
        note: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
        fee: { $ref: '#/components/schemas/Amount' }
        failureReason: { $ref: '#/components/schemas/FailureReason' }
        isDelayed: { type: boolean, description: Pending for more than 120 seconds. }
        electricity: { $ref: '#/components/schemas/ElectricityDelivery' }
        createdAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time }
    ElectricityDelivery:
      type: object
      required: [tokens, units, smsPhone, resendsLeft]
      properties:
        tokens:
          type: array
          description: One to three tokens of 20 digits, in entry order.
          items: { type: string }
        units: { type: string, description: Decimal kWh., example: '19.0' }
        smsPhone: { type: string }
        resendsLeft: { type: integer, description: 0 after 24 hours. }
    SavedRecipient:
      type: object
      required: [id, kind, account, nickname]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SavedRecipientKind' }
        account: { type: string }
        nickname: { type: string }
        name: { type: string, description: The holder's name when the recipient was saved. }
        network: { $ref: '#/components/schemas/NetworkCode' }
        destination: { $ref: '#/components/schemas/TransferDestination' }
        institutionCode: { type: string }
        institutionName: { type: string }
        # A meter's newest purchase with a token.
        lastPurchase: { $ref: '#/components/schemas/Transaction' }
    SavedRecipientKind:
      type: string
      description: An account is at a bank or a partner e-wallet.
      enum: [phone, meter, account]
    SavedRecipientList:
      type: object
      required: [savedRecipients]
      properties:
        savedRecipients:
          type: array
          items: { $ref: '#/components/schemas/SavedRecipient' }
    SavedRecipientDraft:
      type: object
      required: [transactionId, nickname]
      properties:
        transactionId: { type: string, format: uuid }
        nickname: { type: string, description: 1 to 40 characters. }
    SavedRecipientUpdate:
      type: object
      required: [nickname]
      properties:
        nickname: { type: string, description: 1 to 40 characters. }
    TransactionPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Transaction' }
        nextCursor: { type: string }

    # Loans
    LoanProductName:
      type: object
      description: The name in each language.
      required: [en, fr, rw]
      properties:
        en: { type: string }
        fr: { type: string }
        rw: { type: string }
    LoanProduct:
      type: object
      description: >-
        A rate in basis points is in hundredths of a percent. refusal says why the caller cannot apply now.
      required: [id, name, isBusiness, minAmount, maxAmount, termsMonths, monthlyRateBasisPoints, feeBasisPoints]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/LoanProductName' }
        isBusiness: { type: boolean }
        minAmount: { $ref: '#/components/schemas/Amount' }
        maxAmount: { $ref: '#/components/schemas/Amount' }
        termsMonths:
          type: array
          description: In ascending order.
          items: { type: integer }
        monthlyRateBasisPoints: { type: integer }
        feeBasisPoints: { type: integer }
        refusal: { $ref: '#/components/schemas/Error' }
    LoanOverview:
      type: object
      required: [products, applications, activeLoans, closedLoans]
      properties:
        products:
          type: array
          items: { $ref: '#/components/schemas/LoanProduct' }
        applications:
          type: array
          description: The undecided ones, and the newest 20 rejected or cancelled; newest first.
          items: { $ref: '#/components/schemas/LoanSummary' }
        activeLoans:
          type: array
          description: Newest first.
          items: { $ref: '#/components/schemas/LoanSummary' }
        closedLoans:
          type: array
          description: The newest 20.
          items: { $ref: '#/components/schemas/LoanSummary' }
    LoanKeyFacts:
      type: object
      description: >-
        The full cost of a loan. Early repayment has no penalty, and there is no late fee.
      required: [amount, termMonths, monthlyRateBasisPoints, fee, receivedAmount, installmentAmount, lastInstallmentAmount, totalInterest, totalAmount, aprBasisPoints]
      properties:
        amount: { $ref: '#/components/schemas/Amount' }
        termMonths: { type: integer }
        monthlyRateBasisPoints: { type: integer }
        fee:
          type: integer
          format: int64
          description: Deducted at disbursement; 0 once a sponsor has paid it.
        receivedAmount: { $ref: '#/components/schemas/Amount' }
        installmentAmount: { $ref: '#/components/schemas/Amount' }
        lastInstallmentAmount:
          type: integer
          format: int64
          description: Includes the rounding remainders.
        totalInterest: { $ref: '#/components/schemas/Amount' }
        totalAmount:
          type: integer
          format: int64
          description: The total to repay.
        aprBasisPoints:
          type: integer
          description: The nominal APR, fee included; 4005 is 40.05%.
    BusinessSector:
      type: string
      enum: [agriculture, trade, services, transport, manufacturing, hospitality, construction, other]
    District:
      type: string
      enum: [Bugesera, Burera, Gakenke, Gasabo, Gatsibo, Gicumbi, Gisagara, Huye, Kamonyi, Karongi,
        Kayonza, Kicukiro, Kirehe, Muhanga, Musanze, Ngoma, Ngororero, Nyabihu, Nyagatare, Nyamagabe,
        Nyamasheke, Nyanza, Nyarugenge, Nyaruguru, Rubavu, Ruhango, Rulindo, Rusizi, Rutsiro, Rwamagana]
    BusinessDetails:
      type: object
      required: [name, sector, district, monthlySales]
      properties:
        name:
          type: string
          description: At most 100 characters.
        sector: { $ref: '#/components/schemas/BusinessSector' }
        district: { $ref: '#/components/schemas/District' }
        monthlySales: { $ref: '#/components/schemas/Amount' }
        tin:
          type: string
          description: 9 digits.
    LoanApplication:
      type: object
      description: >-
        The expected values are those of the key facts that the borrower saw. A business product requires business.
      required: [productId, amount, termMonths, purpose, expectedFee, expectedTotalAmount, credential]
      properties:
        productId: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/Amount' }
        termMonths: { type: integer }
        purpose:
          type: string
          description: 1 to 140 characters.
        business: { $ref: '#/components/schemas/BusinessDetails' }
        expectedFee: { $ref: '#/components/schemas/Amount' }
        expectedTotalAmount: { $ref: '#/components/schemas/Amount' }
        credential: { $ref: '#/components/schemas/Credential' }
    LoanStatus:
      type: string
      description: Approval disburses at once, so approved appears only in a timeline.
      enum: [submitted, under_review, approved, rejected, cancelled, disbursed, closed]
    LoanStatusChange:
      type: object
      required: [status, at]
      properties:
        status: { $ref: '#/components/schemas/LoanStatus' }
        at: { type: string, format: date-time }
    InstallmentStatus:
      type: string
      enum: [due, paid, late]
    Installment:
      type: object
      required: [number, dueDate, principal, interest, amount, paidAmount, status]
      properties:
        number:
          type: integer
          description: From 1.
        dueDate: { type: string, format: date }
        principal: { $ref: '#/components/schemas/Amount' }
        interest: { $ref: '#/components/schemas/Amount' }
        amount:
          type: integer
          format: int64
          description: Principal plus interest.
        paidAmount: { $ref: '#/components/schemas/Amount' }
        status: { $ref: '#/components/schemas/InstallmentStatus' }
    LoanDue:
      type: object
      description: >-
        What to pay next: the rest of all late installments, or else the rest of the next one.
      required: [amount, number, dueDate, daysUntilDue, isLate]
      properties:
        amount: { $ref: '#/components/schemas/Amount' }
        number:
          type: integer
          description: The oldest unpaid installment.
        dueDate: { type: string, format: date }
        daysUntilDue:
          type: integer
          description: 0 on the due date; negative when late.
        isLate: { type: boolean }
    LoanSummary:
      type: object
      description: nextDue is present while the status is disbursed.
      required: [id, reference, productName, status, amount, termMonths, totalAmount, outstandingAmount, paidInstallmentCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        reference:
          type: string
          description: The account of a loan_repayment payment.
        productName: { $ref: '#/components/schemas/LoanProductName' }
        status: { $ref: '#/components/schemas/LoanStatus' }
        amount: { $ref: '#/components/schemas/Amount' }
        termMonths: { type: integer }
        totalAmount:
          type: integer
          format: int64
          description: The total to repay.
        outstandingAmount:
          type: integer
          format: int64
          description: 0 unless the status is disbursed.
        paidInstallmentCount: { type: integer }
        nextDue: { $ref: '#/components/schemas/LoanDue' }
        createdAt: { type: string, format: date-time }
    Loan:
      type: object
      description: standingOrder is absent until one is first saved.
      required: [summary, productId, keyFacts, purpose, timeline, installments]
      properties:
        summary: { $ref: '#/components/schemas/LoanSummary' }
        productId: { type: string, format: uuid }
        keyFacts: { $ref: '#/components/schemas/LoanKeyFacts' }
        purpose: { type: string }
        business: { $ref: '#/components/schemas/BusinessDetails' }
        timeline:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/LoanStatusChange' }
        rejectionReason: { type: string }
        sponsoredFee:
          type: integer
          format: int64
          description: The loan fee, if a sponsor paid it.
        installments:
          type: array
          description: Empty before disbursement.
          items: { $ref: '#/components/schemas/Installment' }
        dueDayOfMonth:
          type: integer
          description: Warn about a standing order on a later day. Absent before disbursement.
        standingOrder: { $ref: '#/components/schemas/StandingOrder' }
    StandingOrder:
      type: object
      required: [amount, dayOfMonth, isActive, isRetrying]
      properties:
        amount: { $ref: '#/components/schemas/Amount' }
        dayOfMonth: { type: integer }
        isActive: { type: boolean }
        nextRunAt:
          type: string
          format: date-time
          description: Absent when off. Within the hour while isRetrying.
        isRetrying:
          type: boolean
          description: The current run could not pay yet and is retried hourly today.
        lastRun: { $ref: '#/components/schemas/StandingOrderRun' }
    StandingOrderResult:
      type: string
      enum: [paid, insufficient_balance, daily_limit_exceeded, wallet_frozen]
    StandingOrderRun:
      type: object
      required: [result, amount, at]
      properties:
        result: { $ref: '#/components/schemas/StandingOrderResult' }
        amount: { $ref: '#/components/schemas/Amount' }
        at: { type: string, format: date-time }
    StandingOrderUpdate:
      type: object
      required: [amount, dayOfMonth, credential]
      properties:
        amount:
          type: integer
          format: int64
          description: From 100 to the total to repay.
        dayOfMonth:
          type: integer
          description: From 1 to 28.
        credential: { $ref: '#/components/schemas/Credential' }
    SponsoredLoan:
      type: object
      required: [reference, borrowerInitials, productName, status, isLate, amount, outstandingAmount, disbursedAt]
      properties:
        reference: { type: string }
        borrowerInitials:
          type: string
          description: One or two letters.
        productName: { $ref: '#/components/schemas/LoanProductName' }
        status: { $ref: '#/components/schemas/LoanStatus' }
        isLate: { type: boolean }
        amount: { $ref: '#/components/schemas/Amount' }
        outstandingAmount: { $ref: '#/components/schemas/Amount' }
        disbursedAt: { type: string, format: date-time }
    SponsoredLoanPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SponsoredLoan' }
        nextCursor: { type: string }
    PartnerFeeSums:
      type: object
      required: [earnedAmount, paidOutAmount, paidAmount]
      properties:
        earnedAmount:
          type: integer
          format: int64
          description: The share of the interest that borrowers repaid.
        paidOutAmount:
          type: integer
          format: int64
          description: The part of earnedAmount that has reached the wallet.
        paidAmount:
          type: integer
          format: int64
          description: The loan fees that the partner paid for borrowers.
    PartnerFeeMonth:
      type: object
      required: [month, fees]
      properties:
        month:
          type: string
          description: YYYY-MM.
        fees: { $ref: '#/components/schemas/PartnerFeeSums' }
    PartnerDashboard:
      type: object
      required: [loanCount, activeLoanCount, lateLoanCount, disbursedAmount, outstandingAmount, totalFees, months, nextPayoutDate, loans]
      properties:
        loanCount: { type: integer }
        activeLoanCount: { type: integer }
        lateLoanCount: { type: integer }
        disbursedAmount: { $ref: '#/components/schemas/Amount' }
        outstandingAmount: { $ref: '#/components/schemas/Amount' }
        totalFees: { $ref: '#/components/schemas/PartnerFeeSums' }
        months:
          type: array
          description: The last 12 months, oldest first, empty ones included.
          items: { $ref: '#/components/schemas/PartnerFeeMonth' }
        nextPayoutDate:
          type: string
          format: date
          description: When the earned fees that are not paid out reach the wallet.
        loans: { $ref: '#/components/schemas/SponsoredLoanPage' }

    # Notifications
    NotificationPreferences:
      type: object
      required: [transactions, loans, requests, promotions]
      properties:
        transactions: { type: boolean }
        loans: { type: boolean }
        requests: { type: boolean }
        promotions: { type: boolean }
    NotificationCategory:
      type: string
      enum: [transactions, loans, requests, promotions, account, support]
    NotificationSubject:
      type: object
      description: The record that a tap opens.
      required: [type, id]
      properties:
        type: { type: string, enum: [transaction, loan, request, ticket] }
        id: { type: string, format: uuid }
    Notification:
      type: object
      required: [id, category, title, body, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        title: { type: string, description: In the user's language. }
        body: { type: string }
        subject: { $ref: '#/components/schemas/NotificationSubject' }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor: { type: string }
    Event:
      type: object
      required: [changedTags]
      properties:
        changedTags:
          type: array
          description: The tags of the operations whose responses changed, such as Wallet.
          items: { type: string }
        notification: { $ref: '#/components/schemas/Notification' }

    # Records
    MonthlySummary:
      type: object
      required: [months]
      properties:
        months:
          type: array
          description: Oldest first, empty months included.
          items: { $ref: '#/components/schemas/MonthTotals' }
    MonthTotals:
      type: object
      required: [month, moneyIn, moneyOut]
      properties:
        month: { type: string, example: 2027-01 }
        moneyIn: { $ref: '#/components/schemas/DirectionTotals' }
        moneyOut: { $ref: '#/components/schemas/DirectionTotals' }
    DirectionTotals:
      type: object
      required: [total, types]
      properties:
        total: { type: integer, format: int64 }
        types:
          type: array
          description: Largest first.
          items: { $ref: '#/components/schemas/TypeTotal' }
    TypeTotal:
      type: object
      required: [type, total, count]
      properties:
        type: { $ref: '#/components/schemas/TransactionType' }
        total: { type: integer, format: int64 }
        count: { type: integer }
    Statement:
      type: object
      required: [fullName, phone, openingBalance, closingBalance, totalIn, totalOut, rows, createdAt]
      properties:
        fullName: { type: string }
        phone: { type: string }
        openingBalance: { type: integer, format: int64 }
        closingBalance: { type: integer, format: int64 }
        totalIn: { type: integer, format: int64 }
        totalOut: { type: integer, format: int64 }
        rows:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/StatementRow' }
        createdAt: { type: string, format: date-time }
    StatementRow:
      type: object
      required: [reference, type, status, counterparty, amount, fee, balanceChange, balance, createdAt]
      properties:
        reference: { type: string }
        type: { $ref: '#/components/schemas/TransactionType' }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        counterparty: { type: string }
        counterpartyName: { type: string }
        note: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
        fee: { $ref: '#/components/schemas/Amount' }
        balanceChange: { type: integer, format: int64, description: Negative for a debit; 0 for a row without effect. }
        balance: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }

    # Support
    TicketDraft:
      type: object
      required: [subject, body]
      properties:
        subject: { type: string, description: 1 to 100 characters. }
        body: { type: string, description: 1 to 4000 characters. }
        transactionId: { type: string, format: uuid, description: One of the caller's transactions. }
        attachments:
          type: array
          description: At most 3 files of 5 MB each. The content must be JPEG, PNG, WebP or PDF.
          items: { type: string, format: binary }
    TicketReply:
      type: object
      required: [body]
      properties:
        body: { type: string, description: 1 to 4000 characters. }
    TicketStatus:
      type: string
      enum: [open, answered, closed]
    Ticket:
      type: object
      required: [id, number, subject, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, format: int64, description: What the customer and support call the ticket. }
        subject: { type: string }
        status: { $ref: '#/components/schemas/TicketStatus' }
        createdAt: { type: string, format: date-time }
    TicketPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Ticket' }
        nextCursor: { type: string }
    TicketThread:
      type: object
      required: [ticket, messages, attachments]
      properties:
        ticket: { $ref: '#/components/schemas/Ticket' }
        transaction: { $ref: '#/components/schemas/TicketTransaction' }
        messages:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/TicketMessage' }
        attachments:
          type: array
          items: { $ref: '#/components/schemas/Attachment' }
    TicketTransaction:
      type: object
      required: [id, reference]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
    TicketMessage:
      type: object
      required: [id, isFromSupport, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        isFromSupport: { type: boolean }
        body: { type: string }
        createdAt: { type: string, format: date-time }
    Attachment:
      type: object
      required: [id, name, contentType]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: Generated by the server. }
        contentType: { type: string }
