- number: 27
  text: Über einer Durchfahrt hängt diese Tafel. Wer darf hindurch?
  correct: Niemand, die Durchfahrt ist gesperrt.
  distractors:
    - Nur Fahrzeuge der Berufsschifffahrt.
    - Nur Kleinfahrzeuge ohne Motor.
    - Nur Kleinfahrzeuge mit abgestelltem Motor.
  explanation: Die rot-weiß-rote Tafel verbietet die Durchfahrt und sperrt die Strecke für die gesamte Schifffahrt. Auch kleine Boote ohne Motor sind nicht ausgenommen.

- number: 182
  text: Was weißt du allein vom Anblick einer solchen Tonne?
  correct: Sie markiert ein besonderes Gebiet oder eine besondere Stelle.
  distractors:
    - Sie markiert ein Sperrgebiet, das niemand befahren darf.
    - Sie markiert ein Schießgebiet, in dem die Marine übt.
    - Sie markiert ein Badegebiet, das Schwimmern gehört.
  explanation: Ganz gelbe Tonnen sind Sonderzeichen für besondere Gebiete und Stellen. Worum es genau geht, verraten erst die Aufschrift oder die Seekarte.

- number: 183
  text: Signalstellen und Sicherungsfahrzeuge zeigen mit Tag- und Nachtsignalen, dass ein Warngebiet wegen Schießübungen gesperrt ist. Wo sind diese Signale festgelegt?
  correct: In der Sperr- und Warngebietsverordnung der GDWS.
  distractors:
    - In der allgemeinen Schifffahrtsordnung der GDWS.
    - In der Polizeiverordnung des Wasserwirtschaftsamts.
    - In den internationalen Kollisionsverhütungsregeln.
  explanation: 'Für militärische Gebiete hat die Generaldirektion Wasserstraßen und Schifffahrt (GDWS) eine eigene Vorschrift erlassen: die Sperr- und Warngebietsverordnung. Sie legt die Signale fest.'

- number: 184
  text: Was verraten dir diese Zeichen über die Fläche dahinter?
  correct: Sie ist ein Sperrgebiet, gleich aus welchem Grund.
  distractors:
    - Sie ist ein Sperrgebiet, weil dort gebadet wird.
    - Sie ist ein Sperrgebiet, weil dort Muscheln gezüchtet werden.
    - Sie ist ein Schießgebiet, in dem die Marine übt.
  explanation: Gelb mit rotem Kreuz oder rotem Band kennzeichnet ein Sperrgebiet, das du nicht befahren darfst. Über den Grund der Sperrung sagt der Anstrich nichts.

- number: 187
  text: An einem Signalmast siehst du eines dieser Zeichen. Was folgt daraus?
  correct: Die Wasserstraße ist dauernd gesperrt; ich fahre nicht weiter.
  distractors:
    - Die Schifffahrt ist außergewöhnlich behindert; ich passiere vorsichtig.
    - Eine Anlage ist schutzbedürftig; ich vermeide Wellenschlag.
    - Eine Verbotsstrecke endet hier; ich habe wieder freie Fahrt.
  explanation: Ein Ball über zwei Kegeln, Spitze an Spitze, oder nachts Rot-Grün-Weiß zeigt die dauernde Sperrung der Seeschifffahrtsstraße. Die Weiterfahrt ist verboten.

- number: 188
  text: Von einer Signalstelle ertönt dieses Signal. Was bedeutet es?
  correct: Die Seeschifffahrtsstraße ist gesperrt.
  distractors:
    - Die Schleuse kann vorübergehend nicht öffnen.
    - Ein Ankerlieger warnt vor zu dichter Annäherung.
    - Die Polizei will dein Boot kontrollieren.
  explanation: Zwei Gruppen aus je drei langen Tönen verkünden die Sperrung der Seeschifffahrtsstraße. Du darfst nicht weiterfahren.
  soundSignal: [long, long, long, pause, long, long, long]

- number: 189
  text: Wovor warnen diese Zeichen am Signalmast?
  correct: Vor einer außergewöhnlichen Behinderung der Schifffahrt.
  distractors:
    - Vor einer dauernden Sperrung der Wasserstraße.
    - Vor einer zeitweiligen Sperrung der Wasserstraße.
    - Vor einer Anlage, die keinen Wellenschlag verträgt.
  explanation: Zwei Bälle über einem Kegel mit der Spitze nach unten, nachts Rot-Rot-Grün, melden eine außergewöhnliche Schifffahrtsbehinderung. Eine Sperrung wäre Rot-Grün-Weiß.
