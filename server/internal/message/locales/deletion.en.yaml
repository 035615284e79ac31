deletion:
  scheduled:
    title: Account deletion requested
    body: 'Your account will be deleted on {{date .DueAt}}. To keep it, cancel the request in Profile before then.'
  cancelled:
    title: Your account stays open
    body: 'Your deletion request is cancelled. Your account stays open.'
  blocked:
    title: Your account was not deleted
    body: 'We could not delete your account, so your request is cancelled. Open Profile, then Delete my account, to see what to do.'
  completed: 'Agaseke: your account is deleted. By law, we keep your identity and payment records for 10 years.'
payment:
  closing_transfer:
    out:
      title: Balance sent
      body: 'Your last {{amount .Amount}} was sent to {{.Counterparty}} on {{dateTime .Time}}, free of charge. Ref {{.Reference}}'
