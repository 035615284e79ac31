request:
  pending:
    title: Payment request
    body: '{{.Name}} asks you for {{amount .Amount}}: {{.Reason}}'
  declined:
    title: Request declined
    body: '{{.Name}} declined your request for {{amount .Amount}}.'
  cancelled:
    title: Request cancelled
    body: '{{.Name}} cancelled the request for {{amount .Amount}}. There is nothing to pay.'
  expired:
    title: Request expired
    body: '{{.Name}} did not answer your request for {{amount .Amount}} in time.'
payment:
  request_pay:
    in:
      title: Request paid
      body: '{{.Counterparty}} paid your request for {{amount .Amount}} on {{dateTime .Time}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
