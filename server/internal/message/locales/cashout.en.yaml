payment:
  cashout:
    out:
      title: Cash withdrawn
      body: 'You withdrew {{amount .Amount}} at {{.Counterparty}} on {{dateTime .Time}}. Fee {{amount .Fee}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
  cashout_cancelled:
    out:
      title: Withdrawal cancelled
      body: 'You cancelled your withdrawal at {{.Counterparty}}. {{amount .Total}} is back in your wallet. New balance {{amount .Balance}}. Ref {{.Reference}}'
  cashout_expired:
    out:
      title: Withdrawal code expired
      body: 'Your withdrawal code for {{.Counterparty}} expired. {{amount .Total}} is back in your wallet. New balance {{amount .Balance}}. Ref {{.Reference}}'
  cashout_blocked:
    out:
      title: Withdrawal cancelled
      body: '{{.Counterparty}} entered a wrong withdrawal code 5 times. {{amount .Total}} is back in your wallet. New balance {{amount .Balance}}. Ref {{.Reference}}'
