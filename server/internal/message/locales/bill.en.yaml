payment:
  bundle:
    out:
      title: Bundle sent
      body: '{{.Description}} bundle sent to {{.Counterparty}} for {{amount .Amount}} on {{dateTime .Time}}. Fee {{amount .Fee}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
  tax:
    out:
      title: Tax paid
      body: '{{amount .Amount}} of tax ({{.Description}}) paid for {{.Counterparty}} on {{dateTime .Time}}. Fee {{amount .Fee}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
