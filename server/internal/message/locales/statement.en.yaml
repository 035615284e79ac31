statement:
  columns:
    date: Date
    reference: Reference
    type: Type
    status: Status
    name: Name
    account: Account
    note: Note
    token: Token
    amount: Amount (RWF)
    fee: Fee (RWF)
    moneyIn: Money in (RWF)
    moneyOut: Money out (RWF)
    balance: Balance (RWF)
  statuses:
    pending: Pending (provisional)
    success: Successful
    failed: Failed
    reversed: Reversed
  types:
    topup: Deposit
    loan_disbursement: Loan received
    loan_repayment: Loan repayment
    partner_fee: Partner fee
    transfer: Transfer
    request_pay: Request
    airtime: Airtime
    bundle: Bundle
    tax: Tax
    electricity: Electricity
    merchant: Merchant payment
    reversal: Reversal
    cashout: Cash out
    closing_transfer: Closing transfer
