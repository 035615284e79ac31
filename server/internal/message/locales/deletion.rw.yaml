deletion:
  scheduled:
    title: Wasabye gusiba konti
    body: "Konti yawe izasibwa ku wa {{date .DueAt}}. Niba ushaka kuyigumana, hagarika ubusabe mu Mwirondoro mbere y'uwo munsi."
  cancelled:
    title: Konti yawe iragumaho
    body: 'Ubusabe bwo gusiba konti bwahagaritswe. Konti yawe iragumaho.'
  blocked:
    title: Konti yawe ntiyasibwe
    body: 'Ntitwashoboye gusiba konti yawe, ubusabe bwahagaritswe. Jya mu Mwirondoro, ukande Siba konti yanjye, urebe icyo wakora.'
  completed: "Agaseke: konti yawe yasibwe. Itegeko ridusaba kubika umwirondoro wawe n'ubwishyu bwawe imyaka 10."
payment:
  closing_transfer:
    out:
      title: Asigaye yoherejwe
      body: '{{amount .Amount}} yari asigaye yoherejwe kuri {{.Counterparty}} ku wa {{dateTime .Time}}, nta kiguzi. Nimero y''igikorwa {{.Reference}}'
