payment:
  transfer:
    in:
      title: Wakiriye amafaranga
      body: "Wakiriye {{amount .Amount}} avuye kuri {{.Counterparty}} ku wa {{dateTime .Time}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
    out:
      title: Amafaranga yoherejwe
      body: "Wohereje {{amount .Amount}} kuri {{.Counterparty}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
