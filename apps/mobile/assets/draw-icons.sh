#!/usr/bin/env bash
# Draws the PNG files in this directory with ImageMagick: eight trackers' colours around a check mark.
set -euo pipefail
cd "$(dirname "$0")"

background='#16181D'
colors=('#B3A9FF' '#FFA873' '#7FD79A' '#62D6CD' none '#DBA4F5' '#E9C55C' '#84C2FF' '#FF9CC8')

shapes=''
for index in "${!colors[@]}"; do
  x=$((index % 3 * 720 + 280))
  y=$((index / 3 * 720 + 280))
  shapes+="fill '${colors[index]}' circle $x,$y $((x + 270)),$y "
done
shapes+="fill none stroke white stroke-width 150 stroke-linecap round stroke-linejoin round "
shapes+="path 'M 770,1010 L 935,1175 L 1235,835'"

# Arguments: the mark's size, the image's size, the background colour, then output options and file.
draw_mark() {
  convert -size 2000x2000 xc:none -draw "$shapes" -resize "$1x$1" \
    -background "$3" -gravity center -extent "$2x$2" -depth 8 -strip "${@:4}"
}

draw_mark 680 1024 "$background" -alpha off icon.png
draw_mark 460 1024 none adaptive-icon.png
draw_mark 84 96 none -fill white -colorize 100 PNG32:notification-icon.png
convert -size 1024x1024 xc:none -draw 'roundrectangle 0,0 1023,1023 230,230' \
  icon.png -compose SrcIn -composite -depth 8 -strip splash-icon.png
