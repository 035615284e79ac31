payment:
  transfer:
    in:
      title: Money received
      body: '{{amount .Amount}} received from {{.Counterparty}} on {{dateTime .Time}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
    out:
      title: Money sent
      body: '{{amount .Amount}} sent to {{.Counterparty}} on {{dateTime .Time}}. Fee {{amount .Fee}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
