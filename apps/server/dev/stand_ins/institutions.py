from tsuzuri.institutions.institution import Institution, InstitutionKind

BANK = Institution("komorebi-bank", "こもれび銀行", InstitutionKind.BANK, ("こもれびぎんこう",))
CARD = Institution("sorairo-card", "そらいろカード", InstitutionKind.CARD)
BROKER = Institution("minato-securities", "みなと証券", InstitutionKind.SECURITIES)
TRANSIT_CARD = Institution("transit-ic", "交通系IC", InstitutionKind.EMONEY)

FICTIONAL_INSTITUTIONS = (BANK, CARD, BROKER, TRANSIT_CARD)
