- number: 116
  text: Aus dem Nebel kommt alle zwei Minuten ein einzelner langer Ton (▬). Wer ist dort unterwegs?
  correct: Ein Maschinenfahrzeug mit Fahrt durchs Wasser.
  distractors:
    - Ein Maschinenfahrzeug ohne Fahrt durchs Wasser.
    - Ein Segelfahrzeug mit Fahrt durchs Wasser.
    - Ein geschlepptes Fahrzeug mit Besatzung.
  explanation: Ein langer Ton ist das Nebelsignal eines Maschinenfahrzeugs, das sich durchs Wasser bewegt. Liegt es gestoppt, gibt es zwei lange Töne.

- number: 117
  text: Im Nebel hörst du alle zwei Minuten zwei lange Töne (▬▬). Was schließt du daraus?
  correct: Ein Maschinenfahrzeug macht keine Fahrt durchs Wasser.
  distractors:
    - Ein Maschinenfahrzeug macht Fahrt durchs Wasser.
    - Ein Maschinenfahrzeug hat einen Anhang im Schlepp.
    - Ein Segelfahrzeug macht keine Fahrt durchs Wasser.
  explanation: Zwei lange Töne gibt ein Maschinenfahrzeug, das zwar in Fahrt ist, aber gestoppt hat und sich nicht mehr durchs Wasser bewegt.

- number: 118
  text: Lang, kurz, kurz (▬●●) ist das Nebelsignal vieler Fahrzeuge. Welche Aufzählung stimmt?
  correct: Segler, Fischer, Schlepper, Manövrierunfähige, Manövrier- und Tiefgangbehinderte.
  distractors:
    - Segler, Fischer, Geschleppte, Manövrierunfähige, Manövrier- und Tiefgangbehinderte.
    - Segler, Fischer, Schlepper, Manövrierunfähige und gestoppte Maschinenfahrzeuge.
    - Fischer, Schlepper, Tiefgangbehinderte und alle Maschinenfahrzeuge in Fahrt.
  explanation: Lang, kurz, kurz gibt, wer nur eingeschränkt ausweichen kann, auch beim Segeln, Schleppen oder Schieben. Gewöhnliche Maschinenfahrzeuge und Geschleppte haben eigene Signale.

- number: 119
  text: 'Im Nebel folgt auf ▬●● sofort ein zweites Signal: ▬●●●. Von wem stammt das zweite?'
  correct: Vom letzten bemannten Anhang eines Schleppverbands.
  distractors:
    - Vom Schlepper an der Spitze eines Schleppverbands.
    - Von einem manövrierunfähigen Schiff in der Nähe.
    - Von einem Ankerlieger, der vor dem Schleppverband warnt.
  explanation: Der Schlepper gibt lang, kurz, kurz. Das geschleppte Fahrzeug, bei mehreren das letzte bemannte, antwortet mit einem kurzen Ton mehr.

- number: 120
  text: Du segelst mit einer 13-m-Yacht in eine Nebelbank. Welches Signal gibst du spätestens alle zwei Minuten?
  correct: Lang, kurz, kurz (▬●●).
  distractors:
    - Lang, lang, kurz (▬▬●).
    - Kurz, lang, kurz (●▬●).
    - Einmal lang (▬).
  explanation: Ab 12 m Länge gibt ein Segelfahrzeug in Fahrt mit der Pfeife lang, kurz, kurz, und zwar mindestens alle zwei Minuten. Ein langer Ton allein stünde für Maschinenantrieb.

- number: 121
  text: Dein 7-m-Boot kann die vorgeschriebenen Nebelsignale nicht geben. Was tust du in Fahrt stattdessen?
  correct: Spätestens alle zwei Minuten ein anderes kräftiges, unverwechselbares Signal geben.
  distractors:
    - Spätestens alle fünf Minuten ein anderes kräftiges, unverwechselbares Signal geben.
    - Erst dann ein kräftiges Signal geben, wenn ein anderes Fahrzeug zu hören ist.
    - Spätestens jede Minute fünf Sekunden lang rasch eine Glocke läuten.
  explanation: Auch Boote unter 12 m müssen im Nebel mindestens alle zwei Minuten zu hören sein. Das Ersatzsignal muss kräftig sein und darf keinem vorgeschriebenen Signal ähneln.
