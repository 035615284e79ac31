payment:
  reversal:
    in:
      title: Ubwishyu bwasubijwe
      body: "Ubwishyu {{.OriginalReference}} wishyuye {{.Counterparty}} bwasubijwe. {{amount .Amount}} yasubijwe mu ikofi yawe. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
    out:
      title: Ubwishyu bwasubijwe
      body: "Ubwishyu {{.OriginalReference}} bwavuye kuri {{.Counterparty}} bwasubijwe. {{amount .Amount}} yakuwe mu ikofi yawe. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
wallet:
  frozen:
    title: Ikofi yahagaritswe
    body: Ikofi yawe yahagaritswe. Ushobora kwakira amafaranga, ariko ntushobora kwishyura. Hamagara abashinzwe ubufasha.
  unfrozen:
    title: Ikofi yongeye gukora
    body: Ikofi yawe ntigihagaritswe. Ushobora kongera kwishyura.
  limitChanged:
    title: Amafaranga ntarengwa yahindutse
    body: Amafaranga ntarengwa ku munsi ubu ni {{amount .DailyLimit}}.
  capLifted:
    title: Umwirondoro wemejwe
    body: Twemeje umwirondoro wawe nyuma yo guhindura PIN. Amafaranga ntarengwa ku munsi yongeye kuba {{amount .DailyLimit}}.
