auth:
  code:
    sign_in: '{{.Code}} ni umubare ngenzuzi wawe wa Agaseke. Umara iminota {{.Minutes}}. Ntukagire uwo uwuha: ntituzigera tuwugusaba.'
    reset_pin: '{{.Code}} ni umubare wo gushyiraho PIN nshya ya Agaseke. Umara iminota {{.Minutes}}. Ntukagire uwo uwuha: ntituzigera tuwugusaba.'
  newDevice: 'Agaseke: telefoni nshya yinjiye muri konti yawe ku wa {{dateTime .Time}}. Niba atari wowe, hindura PIN kandi uhamagare abashinzwe ubufasha.'
  pinReset: 'Agaseke: PIN yawe yahinduwe ku wa {{dateTime .Time}}. Niba atari wowe, hita uhamagara abashinzwe ubufasha.'
  pinChanged: 'Agaseke: PIN yawe yahinduwe ku wa {{dateTime .Time}}. Niba atari wowe, shyiraho PIN nshya kandi uhamagare abashinzwe ubufasha.'
