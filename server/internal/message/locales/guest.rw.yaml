guest:
  delivered:
    airtime: "Agaseke: amayinite ya {{amount .Amount}} yoherejwe kuri {{.Account}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Nimero y'igikorwa {{.Reference}}"
    electricity: "Agaseke: waguze umuriro wa {{amount .Amount}} kuri mubazi {{.Account}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Nimero y'igikorwa {{.Reference}}"
  not_collected: "Agaseke: kugurira {{.Account}} ({{amount .Total}}) byanze. Nta mafaranga yakuweho. Nimero y'igikorwa {{.Reference}}"
  refund_owed: "Agaseke: kugurira {{.Account}} byanze. Tuzagusubiza {{amount .Total}} tukumenyeshe kuri SMS. Nimero y'igikorwa {{.Reference}}"
  refunded: "Agaseke: kugurira {{.Account}} byanze. Twagusubije {{amount .Total}} kuri mobile money yawe. Nimero y'igikorwa {{.Reference}}"
