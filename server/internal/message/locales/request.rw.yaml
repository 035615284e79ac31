request:
  pending:
    title: Ubusabe bwo kwishyura
    body: '{{.Name}} aragusaba {{amount .Amount}}: {{.Reason}}'
  declined:
    title: Ubusabe bwanzwe
    body: '{{.Name}} yanze ubusabe bwawe bwa {{amount .Amount}}.'
  cancelled:
    title: Ubusabe bwahagaritswe
    body: '{{.Name}} yahagaritse ubusabe bwa {{amount .Amount}}. Nta cyo ugomba kwishyura.'
  expired:
    title: Igihe cy'ubusabe cyarangiye
    body: '{{.Name}} ntiyasubije ubusabe bwawe bwa {{amount .Amount}} ku gihe.'
payment:
  request_pay:
    in:
      title: Ubusabe bwishyuwe
      body: "{{.Counterparty}} yishyuye ubusabe bwawe bwa {{amount .Amount}} ku wa {{dateTime .Time}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
