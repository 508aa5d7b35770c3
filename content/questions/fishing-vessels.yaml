- number: 110
  text: Wer ist hier nachts bei der Arbeit?
  correct: Ein Trawler ab 50 m Länge mit Fahrt durchs Wasser.
  distractors:
    - Ein Trawler ab 50 m Länge ohne Fahrt durchs Wasser.
    - Ein Treibnetzfischer mit Fahrt durchs Wasser.
    - Ein Lotsenboot mit Fahrt durchs Wasser.
  explanation: Grün über Weiß kennzeichnet den fischenden Trawler. Das höhere Topplicht achtern ist ab 50 m Pflicht, Seitenlichter und Hecklicht zeigen Fahrt durchs Wasser.

- number: 111
  text: Welche Tätigkeit zeigen diese Lichter an?
  correct: Fischen ohne Schleppnetz, zum Beispiel mit Treibnetzen.
  distractors:
    - Fischen mit einem Schleppnetz, also Trawlen.
    - Versetzen eines Lotsen auf ein einlaufendes Schiff.
    - Baggern oder andere Unterwasserarbeiten.
  explanation: Rot über Weiß führt ein fischendes Fahrzeug, das nicht trawlt, und zwar in Fahrt wie vor Anker. Beim Trawler wäre das obere Licht grün.

- number: 112
  text: Was bedeutet dieses Tagsignal?
  correct: Das Fahrzeug fischt, in Fahrt oder vor Anker.
  distractors:
    - Das Fahrzeug fährt unter Segel und Motor.
    - Das Fahrzeug schleppt einen langen Anhang.
    - Das Fahrzeug ist manövrierunfähig.
  explanation: Zwei schwarze Kegel, Spitze an Spitze, bilden das Stundenglas der Fischer. Es gilt für jede Fangart, in Fahrt ebenso wie vor Anker.
